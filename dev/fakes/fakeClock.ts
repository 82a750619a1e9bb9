import type { Clock } from 'services/interfaces/clock';

export interface FakeClock extends Clock {
  advance(durationMs: number): void;
}

/** A clock that can run ahead of `getBaseTime`. Pass a constant function for a stopped clock. */
export function createFakeClock(
  getBaseTime: () => number = Date.now,
): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => getBaseTime() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
