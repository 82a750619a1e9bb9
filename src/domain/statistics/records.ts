import type { Drive, DriveTotals } from 'domain/recording/drive';

export type RecordMetric = keyof DriveTotals;

export const RECORD_METRICS: readonly RecordMetric[] = [
  'distanceM',
  'ascentM',
  'movingS',
  'maxSpeedMs',
];

/** The drive with the highest value of `metric`; the earliest wins a tie. */
export interface PersonalRecord {
  metric: RecordMetric;
  drive: Drive;
}
