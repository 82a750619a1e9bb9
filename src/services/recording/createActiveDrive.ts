import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { createCheckpoint } from 'domain/recording/checkpoint';
import { getRecordingLimitMs } from 'domain/recording/recordingLimit';
import type { ActiveDrive } from 'domain/recording/recordingSnapshot';
import type { Route } from 'domain/routes/route';
import type { SampleInterval } from 'domain/settings/settings';
import type { Tier } from 'domain/tiers/limits';
import type { DriveStart } from 'services/storage/recordingRepository';

interface DriveOptions {
  id: string;
  startMs: number;
  tier: Tier;
  sampleSec: SampleInterval;
  plannedRoute: Route | null;
}

function getPartOfDay(
  hour: number,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** A drive takes its route's name, or one such as "Sunday morning drive". */
export function createActiveDrive(
  { id, startMs, tier, sampleSec, plannedRoute }: DriveOptions,
  t: TFunction,
): { drive: ActiveDrive; start: DriveStart } {
  const localStart = dayjs(startMs);
  // The name of an earlier drive may give that drive's weekday.
  const routeName =
    plannedRoute?.source === 'drive' ? undefined : plannedRoute?.name;
  const name =
    routeName ??
    t(`recording.defaultName.${getPartOfDay(localStart.hour())}`, {
      weekday: localStart.format('dddd'),
    });
  return {
    drive: {
      id,
      name,
      state: 'recording',
      checkpoint: createCheckpoint(
        startMs,
        sampleSec,
        getRecordingLimitMs(tier),
      ),
    },
    start: {
      startedAt: localStart.toISOString(),
      utcOffsetMinutes: localStart.utcOffset(),
      plannedRoute,
    },
  };
}
