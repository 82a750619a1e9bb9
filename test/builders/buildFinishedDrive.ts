import { offsetCoordinate } from 'domain/geometry/geodesy';
import type { MemoryPin } from 'domain/memories/memory';
import type { Drive, TrackPoint } from 'domain/recording/drive';

const STARTED_AT = '2026-09-20T08:12:00.000Z';
const START = { lat: 54.15, lng: -4.48 };

export function buildFinishedDrive(overrides: Partial<Drive> = {}): Drive {
  return {
    id: 'drive-1',
    routeId: null,
    name: 'Sunday morning loop',
    startedAt: STARTED_AT,
    endedAt: '2026-09-20T09:49:00.000Z',
    utcOffsetMinutes: 60,
    state: 'finished',
    sampleSec: 1,
    distanceM: 62_000,
    movingS: 5040,
    maxSpeedMs: 26.7,
    ascentM: 910,
    ...overrides,
  };
}

/** A track due north at 20 m/s that climbs 1 m each second. */
export function buildStraightTrack(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_value, index) => ({
    ...offsetCoordinate(START, 0, index * 20),
    t: Date.parse(STARTED_AT) + index * 1000,
    segmentIndex: 0,
    altM: 100 + index,
    speedMs: 20,
    accM: 5,
  }));
}

export function buildMemoryPin(overrides: Partial<MemoryPin> = {}): MemoryPin {
  return {
    driveId: 'drive-1',
    ...offsetCoordinate(START, 0, 1200),
    t: '2026-09-20T08:13:00.000Z',
    distanceM: 1200,
    ...overrides,
  };
}
