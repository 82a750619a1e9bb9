import type { Road } from 'domain/roads/road';
import type { SampleInterval } from 'domain/settings/settings';

export type Tier = 'free' | 'pro';

export type Quota =
  | 'dailyGenerations'
  | 'savedRoutes'
  | 'passThroughPoints'
  | 'recordingSeconds'
  | 'memories';

export type ProFeature =
  | 'gpx'
  | 'samplingRate'
  | 'fullRoadBook'
  | 'fewerBumps'
  | 'recordsAndBreakdowns';

/** Anything that a Pro prompt can name. */
export type Limit = Quota | ProFeature;

export const TIER_LIMITS: Record<
  Tier,
  Record<Quota, number> & Record<ProFeature, boolean>
> = {
  free: {
    dailyGenerations: 3,
    savedRoutes: 10,
    passThroughPoints: 3,
    recordingSeconds: 2 * 60 * 60,
    memories: 20,
    gpx: false,
    samplingRate: false,
    fullRoadBook: false,
    fewerBumps: false,
    recordsAndBreakdowns: false,
  },
  pro: {
    dailyGenerations: 200,
    savedRoutes: Infinity,
    passThroughPoints: 20,
    recordingSeconds: Infinity,
    memories: Infinity,
    gpx: true,
    samplingRate: true,
    fullRoadBook: true,
    fewerBumps: true,
    recordsAndBreakdowns: true,
  },
};

const FREE_SAMPLE_INTERVAL: SampleInterval = 1;

export function getRemainingQuota(
  tier: Tier,
  quota: Quota,
  usedCount: number,
): number {
  return Math.max(0, TIER_LIMITS[tier][quota] - usedCount);
}

export function hasFeature(tier: Tier, feature: ProFeature): boolean {
  return TIER_LIMITS[tier][feature];
}

export function canOpenRoad(
  tier: Tier,
  road: Pick<Road, 'freeInPack'>,
): boolean {
  return road.freeInPack || hasFeature(tier, 'fullRoadBook');
}

export function resolveSampleInterval(
  tier: Tier,
  selectedInterval: SampleInterval,
): SampleInterval {
  return hasFeature(tier, 'samplingRate')
    ? selectedInterval
    : FREE_SAMPLE_INTERVAL;
}
