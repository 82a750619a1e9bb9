import type { Coordinate } from 'domain/geometry/coordinate';
import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';
import type { LocationFix } from 'domain/recording/locationFix';

import type { FakeClock } from './fakes/fakeClock';
import type { FakeLocation } from './fakes/fakeLocation';

const FIX_INTERVAL_MS = 1000;
const TICK_INTERVAL_MS = 250;

export interface SimulatedDrive {
  /** At least two positions. */
  line: readonly Coordinate[];
  speedMs: number;
  /** Simulated seconds per real second; at least 1. */
  timeFactor: number;
}

export interface DriveSimulator {
  /** Drives to the end of the line and parks there. The same line continues where it stopped. */
  start(drive: SimulatedDrive): void;
  stop(): void;
  isRunning(): boolean;
}

/** Rolling hills, so that the elevation figures move. */
function simulateAltitudeM(distanceM: number): number {
  return (
    180 + 120 * Math.sin(distanceM / 2500) + 25 * Math.sin(distanceM / 600)
  );
}

/** Feeds the fake location one fix per simulated second, and runs the fake clock ahead to match. */
export function createDriveSimulator({
  location,
  clock,
}: {
  location: FakeLocation;
  clock: FakeClock;
}): DriveSimulator {
  let timer: ReturnType<typeof setInterval> | null = null;
  let currentVertices: readonly Coordinate[] = [];
  let distanceM = 0;

  function stop(): void {
    if (timer !== null) clearInterval(timer);
    timer = null;
  }

  function start({
    line: vertices,
    speedMs,
    timeFactor,
  }: SimulatedDrive): void {
    stop();
    const line = measureLine(vertices);
    const isSameLine =
      JSON.stringify(vertices) === JSON.stringify(currentVertices);
    if (!isSameLine || distanceM >= line.lengthM) distanceM = 0;
    currentVertices = vertices;
    let nextFixMs = clock.getTime();

    timer = setInterval(() => {
      // The vehicle waits while nothing is recorded, so that a drive starts at the line's start.
      if (!location.getUpdateOptions()) {
        nextFixMs = clock.getTime() + TICK_INTERVAL_MS;
        return;
      }
      clock.advance(TICK_INTERVAL_MS * (timeFactor - 1));
      const fixes: LocationFix[] = [];
      for (; nextFixMs <= clock.getTime(); nextFixMs += FIX_INTERVAL_MS) {
        const position = getPositionAt(line, distanceM);
        fixes.push({
          ...position,
          t: nextFixMs,
          altM: simulateAltitudeM(distanceM),
          speedMs: distanceM < line.lengthM ? speedMs : 0,
          accM: 5,
        });
        location.controls.position = position;
        distanceM = Math.min(line.lengthM, distanceM + speedMs);
      }
      if (fixes.length > 0) void location.deliverFixes(fixes);
    }, TICK_INTERVAL_MS);
  }

  return { start, stop, isRunning: () => timer !== null };
}
