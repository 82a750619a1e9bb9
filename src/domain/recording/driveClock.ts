import type { LocationFix } from './locationFix';
import { MAX_GAP_MS } from './trackBuilder';

/** The time that passed while the phone's clock was set back is unknown; fixes are about this far apart. */
const ASSUMED_STEP_MS = 1000;
/** A fix can be dated this far ahead of the clock that dated it. */
const MAX_FIX_LEAD_MS = 1000;

/** A drive's time is the phone's time plus an offset, so that it never runs backwards. */
export interface DriveClock {
  lastPhoneMs: number;
  /** The offset after each time that the phone's clock was set back, in increasing order. */
  offsetsMs: number[];
}

export function createDriveClock(phoneMs: number): DriveClock {
  return { lastPhoneMs: phoneMs, offsetsMs: [] };
}

export function getClockOffsetMs({ offsetsMs }: DriveClock): number {
  return offsetsMs.at(-1) ?? 0;
}

/** Updates `clock` with a reading of the phone's clock, and returns the drive's time. */
export function advanceDriveClock(clock: DriveClock, phoneMs: number): number {
  const { offsetsMs } = clock;
  const stepMs = phoneMs - clock.lastPhoneMs;
  const lastSetBackMs = getClockOffsetMs(clock) - (offsetsMs.at(-2) ?? 0);
  if (stepMs < 0) {
    offsetsMs.push(getClockOffsetMs(clock) - stepMs + ASSUMED_STEP_MS);
  } else if (
    lastSetBackMs > MAX_GAP_MS &&
    stepMs >= lastSetBackMs - ASSUMED_STEP_MS
  ) {
    // The clock has been corrected. A shorter step could be a tunnel.
    offsetsMs.pop();
  }
  clock.lastPhoneMs = phoneMs;
  return phoneMs + getClockOffsetMs(clock);
}

/**
 * Dates `fix` in the drive's time. It takes the latest offset that does not move it into the future:
 * a fix can predate a change of the clock, or carry the satellites' time, which no setting changes.
 */
export function toDriveTime(clock: DriveClock, fix: LocationFix): LocationFix {
  const latestMs =
    clock.lastPhoneMs + getClockOffsetMs(clock) + MAX_FIX_LEAD_MS;
  const offsetMs = clock.offsetsMs.findLast((ms) => fix.t + ms <= latestMs);
  return offsetMs === undefined ? fix : { ...fix, t: fix.t + offsetMs };
}
