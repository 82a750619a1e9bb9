import { z } from 'zod';

import { readGpx } from 'domain/gpx/readGpx';
import type { LocationFix } from 'domain/recording/locationFix';

import { getTimeRangeMs } from './replayFixes';

/** GPX has no accuracy in metres; this is a phone's under an open sky. */
const ASSUMED_ACCURACY_M = 5;
const UNKNOWN_SPEED_MS = -1;
const MIN_MEAN_INTERVAL_MS = 10;

const timeSchema = z.union(
  [
    z.number(),
    z.iso.datetime({ offset: true }).transform(Date.parse),
    z.iso.datetime({ local: true }).transform((time) => Date.parse(`${time}Z`)),
  ],
  'Expected epoch milliseconds or an ISO 8601 time',
);

const fixesSchema = z.array(
  z.object({
    t: timeSchema,
    lat: z.number(),
    lng: z.number(),
    altM: z.number().nullable().default(null),
    speedMs: z
      .number()
      .nullish()
      .transform((speedMs) => speedMs ?? UNKNOWN_SPEED_MS),
    accM: z.number().default(ASSUMED_ACCURACY_M),
  }),
);

function parseJsonFixes(text: string): LocationFix[] {
  const result = fixesSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(
    `Invalid point at index ${path.join(', field ')}: ${message}`,
  );
}

async function readGpxFixes(bytes: Uint8Array): Promise<LocationFix[][]> {
  const { tracks } = await readGpx(bytes);
  return tracks
    .flatMap(({ segments }) => segments)
    .map((points) =>
      points.flatMap(({ t, lat, lng, altM, speedMs }) =>
        t === null
          ? []
          : {
              t,
              lat,
              lng,
              altM,
              speedMs: speedMs ?? UNKNOWN_SPEED_MS,
              accM: ASSUMED_ACCURACY_M,
            },
      ),
    );
}

/** Times in seconds, or all equal, would otherwise replay as a drive of 0 m. */
function assertPlausibleTimes(fixes: LocationFix[]): void {
  const [startMs, endMs] = getTimeRangeMs(fixes);
  if (endMs - startMs < (fixes.length - 1) * MIN_MEAN_INTERVAL_MS) {
    throw new Error(
      `${fixes.length} points span only ${endMs - startMs} ms; times must differ, and be ISO 8601 or milliseconds`,
    );
  }
}

/** Reads the timed points of a GPX file's tracks, or a JSON array of fixes, as non-empty segments. */
export async function readRecording(
  bytes: Uint8Array,
): Promise<LocationFix[][]> {
  const text = new TextDecoder().decode(bytes);
  const segments = text.trimStart().startsWith('[')
    ? [parseJsonFixes(text)]
    : await readGpxFixes(bytes);
  const timedSegments = segments.filter((fixes) => fixes.length > 0);
  if (timedSegments.length === 0) {
    throw new Error('The file has no track point with a time');
  }
  assertPlausibleTimes(timedSegments.flat());
  return timedSegments;
}
