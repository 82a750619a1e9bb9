import { measureDistanceM } from 'domain/geometry/geodesy';

import {
  measureDisplacement,
  measureIntervalS,
  type Sample,
  type Vector,
} from './locationFix';

/** 360 km/h. */
export const MAX_SPEED_MS = 100;
/** About 1 g, in any direction. */
const MAX_ACCELERATION_MS2 = 10;
/** A prediction combines the errors of three positions. */
const ACCURACY_FACTOR = 3;
/** A displaced position that lasts this long is the true one. */
const CONFIRMATION_S = 10;
const MIN_DRIVING_SPEED_MS = 3;
/** A confirmed jump is travel up to this length, plus this speed for the time without progress. */
const MAX_CATCH_UP_M = 150;
const MAX_CATCH_UP_SPEED_MS = 50;

/**
 * Holds samples that lie too far from where the vehicle was heading. It drops them when the track
 * returns, and releases them when they persist, so one false position cannot reject all later ones.
 */
export interface JumpFilter {
  previous: Sample | null;
  /** In m/s; null until a segment has two samples. */
  velocity: Vector | null;
  /** When the position last advanced at driving speed in this segment. */
  lastProgressMs: number | null;
  held: Sample[];
}

export interface ReleasedSample {
  sample: Sample;
  /** False when the vehicle cannot have travelled here from the previous sample. */
  isConnected: boolean;
}

export function createJumpFilter(): JumpFilter {
  return { previous: null, velocity: null, lastProgressMs: null, held: [] };
}

function measureVelocity(from: Sample, to: Sample): Vector {
  const { east, north } = measureDisplacement(from, to);
  const intervalS = measureIntervalS(from, to);
  return { east: east / intervalS, north: north / intervalS };
}

function isDrivingVelocity({ east, north }: Vector): boolean {
  return Math.hypot(east, north) >= MIN_DRIVING_SPEED_MS;
}

function measurePredictionErrorM(
  from: Sample,
  velocity: Vector | null,
  to: Sample,
): number {
  const { east, north } = measureDisplacement(from, to);
  const intervalS = measureIntervalS(from, to);
  return Math.hypot(
    east - (velocity?.east ?? 0) * intervalS,
    north - (velocity?.north ?? 0) * intervalS,
  );
}

function isPlausible(
  from: Sample,
  velocity: Vector | null,
  to: Sample,
): boolean {
  const intervalS = measureIntervalS(from, to);
  const toleranceM = ACCURACY_FACTOR * Math.max(from.accM, to.accM);
  return (
    measureDistanceM(from, to) <= MAX_SPEED_MS * intervalS + toleranceM &&
    (velocity === null ||
      measurePredictionErrorM(from, velocity, to) <=
        MAX_ACCELERATION_MS2 * intervalS ** 2 + toleranceM)
  );
}

function acceptSample(filter: JumpFilter, sample: Sample): ReleasedSample {
  const velocity = filter.previous && measureVelocity(filter.previous, sample);
  if (velocity && isDrivingVelocity(velocity)) filter.lastProgressMs = sample.t;
  filter.velocity = velocity;
  filter.previous = sample;
  filter.held = [];
  return { sample, isConnected: true };
}

/** Whether the vehicle drove from the previous sample to the first held one. */
function isJumpDriven({ previous, lastProgressMs, held }: JumpFilter): boolean {
  if (!previous) return false;
  const [first] = held;
  const heldVelocity = measureVelocity(first, held[held.length - 1]);
  // The prediction was at fault and not the position.
  if (isPlausible(previous, heldVelocity, first)) return true;
  // A lagging receiver catches up with a vehicle that was moving and still is.
  return (
    lastProgressMs !== null &&
    isDrivingVelocity(heldVelocity) &&
    measureDistanceM(previous, first) <=
      MAX_CATCH_UP_M +
        (MAX_CATCH_UP_SPEED_MS * (first.t - lastProgressMs)) / 1000
  );
}

/** Continues from the first held sample, and filters the others again from there. */
function confirmJump(filter: JumpFilter): ReleasedSample[] {
  const [sample, ...laterSamples] = filter.held;
  const isConnected = isJumpDriven(filter);
  filter.previous = sample;
  filter.velocity = null;
  filter.held = [];
  if (!isConnected) filter.lastProgressMs = null;
  return [
    { sample, isConnected },
    ...laterSamples.flatMap((later) => filterJump(filter, later)),
  ];
}

/** Updates `filter` and returns the samples that it releases. */
export function filterJump(
  filter: JumpFilter,
  sample: Sample,
): ReleasedSample[] {
  const { previous, velocity, held } = filter;
  if (!previous) return [acceptSample(filter, sample)];

  const lastHeld = held.at(-1);
  // The velocity changed abruptly, but the next sample confirms the new one.
  if (
    lastHeld &&
    held.length === 1 &&
    isPlausible(previous, null, lastHeld) &&
    isPlausible(lastHeld, measureVelocity(previous, lastHeld), sample) &&
    measureIntervalS(lastHeld, sample) <
      2 * measureIntervalS(previous, lastHeld)
  ) {
    return [acceptSample(filter, lastHeld), acceptSample(filter, sample)];
  }

  // The plausible area grows with time, so a sample that fits the held ones far better stays with them.
  const continuesHeld =
    lastHeld !== undefined &&
    2 * measurePredictionErrorM(lastHeld, velocity, sample) <
      measurePredictionErrorM(previous, velocity, sample);
  if (!continuesHeld && isPlausible(previous, velocity, sample)) {
    return [acceptSample(filter, sample)];
  }

  held.push(sample);
  return measureIntervalS(held[0], sample) >= CONFIRMATION_S
    ? confirmJump(filter)
    : [];
}

/** At the end of a segment, a single held sample is an outlier and several are a jump. */
export function flushJumpFilter(filter: JumpFilter): ReleasedSample[] {
  if (filter.held.length < 2) return [];
  return [...confirmJump(filter), ...flushJumpFilter(filter)];
}
