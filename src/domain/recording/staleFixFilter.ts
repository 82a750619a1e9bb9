import { deriveSpeedMs, measureIntervalS, type Sample } from './locationFix';

/** Below this speed a vehicle can really stop between two samples. */
const MIN_SPEED_MS = 5;
const MAX_HOLD_S = 60;
/** The share of its earlier speed that a vehicle must have kept for the repeats to be stale. */
const MIN_SPEED_RATIO = 0.4;

/**
 * A receiver that loses its signal repeats its last position and then catches up in one jump.
 * Without the repeats, that stretch is an ordinary gap and not a stop followed by a speed spike.
 */
export interface StaleFixFilter {
  previous: Sample | null;
  speedMs: number;
  repeats: Sample[];
}

export function createStaleFixFilter(): StaleFixFilter {
  return { previous: null, speedMs: 0, repeats: [] };
}

/** Releases the held repeats as a real stop. */
export function flushStaleFixFilter(filter: StaleFixFilter): Sample[] {
  const { repeats } = filter;
  filter.repeats = [];
  filter.previous = repeats.at(-1) ?? filter.previous;
  return repeats;
}

/** Updates `filter` and returns the samples that it releases. */
export function filterStaleFix(
  filter: StaleFixFilter,
  sample: Sample,
): Sample[] {
  const { previous } = filter;
  if (previous && filter.speedMs >= MIN_SPEED_MS) {
    const isRepeat = sample.lat === previous.lat && sample.lng === previous.lng;
    if (isRepeat && measureIntervalS(previous, sample) <= MAX_HOLD_S) {
      filter.repeats.push(sample);
      return [];
    }
    if (
      filter.repeats.length > 0 &&
      deriveSpeedMs(previous, sample) >= filter.speedMs * MIN_SPEED_RATIO
    ) {
      filter.repeats = [];
    }
  }
  const released = flushStaleFixFilter(filter);
  filter.speedMs = filter.previous ? deriveSpeedMs(filter.previous, sample) : 0;
  filter.previous = sample;
  return [...released, sample];
}
