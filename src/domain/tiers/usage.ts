import dayjs from 'dayjs';
import { z } from 'zod';

export const usageSchema = z.object({
  /** The local calendar day, YYYY-MM-DD. */
  date: z.iso.date(),
  generations: z.int().nonnegative(),
});

export type Usage = z.infer<typeof usageSchema>;

export function formatLocalDate(epochMs: number): string {
  return dayjs(epochMs).format('YYYY-MM-DD');
}

/**
 * A time-zone change can move the local date back by a day. The count then still applies;
 * otherwise crossing the date line and returning would reset it twice.
 */
function isCurrent(usage: Usage, localDate: string): boolean {
  const dayOffset = dayjs(usage.date).diff(localDate, 'day');
  return dayOffset === 0 || dayOffset === 1;
}

export function countGenerations(
  usage: Usage | null,
  localDate: string,
): number {
  return usage && isCurrent(usage, localDate) ? usage.generations : 0;
}

export function addGeneration(usage: Usage | null, localDate: string): Usage {
  return usage && isCurrent(usage, localDate)
    ? { date: usage.date, generations: usage.generations + 1 }
    : { date: localDate, generations: 1 };
}
