import { measureDistanceM } from 'domain/geometry/geodesy';
import { measureSegmentsLengthM } from 'domain/geometry/line';
import type { SampleInterval } from 'domain/settings/settings';

import {
  createAscentEstimator,
  estimateAscent,
  flushAscentEstimator,
  type AscentEstimator,
} from './ascentEstimator';
import type { DriveTotals, TrackPoint } from './drive';
import { hasJitter, smoothJitter } from './jitterSmoother';
import {
  createJumpFilter,
  filterJump,
  flushJumpFilter,
  type JumpFilter,
  type ReleasedSample,
} from './jumpFilter';
import { isSampleDue, measureIntervalS, type Sample } from './locationFix';
import {
  createSpeedEstimator,
  estimateSpeed,
  type SpeedEstimator,
} from './speedEstimator';
import {
  createStaleFixFilter,
  filterStaleFix,
  flushStaleFixFilter,
  type StaleFixFilter,
} from './staleFixFilter';
import {
  createStopFilter,
  filterStop,
  flushStopFilter,
  type ClassifiedSample,
  type StopFilter,
} from './stopFilter';
import { splitIntoSegments } from './trackSegments';

/** Longer than a drive through any road tunnel. A longer gap is an interruption. */
export const MAX_GAP_MS = 25 * 60_000;

interface SegmentState {
  index: number;
  stopFilter: StopFilter;
  speedEstimator: SpeedEstimator;
  ascentEstimator: AscentEstimator;
  lastPoint: TrackPoint | null;
}

/**
 * Turns samples into track points and totals in constant time and space per sample. It is plain
 * data, so that it is stored with every sample and continues in the next process.
 * The distance is exactly the length of the returned points' segments.
 */
export interface TrackBuilder {
  totals: DriveTotals;
  lastSample: Sample | null;
  staleFixFilter: StaleFixFilter;
  jumpFilter: JumpFilter;
  segment: SegmentState;
}

export interface Track {
  points: TrackPoint[];
  totals: DriveTotals;
}

function createSegmentState(index: number): SegmentState {
  return {
    index,
    stopFilter: createStopFilter(),
    speedEstimator: createSpeedEstimator(),
    ascentEstimator: createAscentEstimator(),
    lastPoint: null,
  };
}

export function createTrackBuilder(): TrackBuilder {
  return {
    totals: { distanceM: 0, movingS: 0, maxSpeedMs: 0, ascentM: 0 },
    lastSample: null,
    staleFixFilter: createStaleFixFilter(),
    jumpFilter: createJumpFilter(),
    segment: createSegmentState(0),
  };
}

function addPoint(
  { totals, segment }: TrackBuilder,
  { sample, isMoving }: ClassifiedSample,
): TrackPoint {
  const { lastPoint } = segment;
  const edgeM = lastPoint ? measureDistanceM(lastPoint, sample) : 0;
  const speed = estimateSpeed(segment.speedEstimator, sample, isMoving);
  const ascent = estimateAscent(segment.ascentEstimator, sample, edgeM);

  totals.distanceM += edgeM;
  totals.ascentM += ascent.addedAscentM;
  totals.maxSpeedMs = Math.max(totals.maxSpeedMs, speed.confirmedSpeedMs);
  if (lastPoint && isMoving) {
    totals.movingS += measureIntervalS(lastPoint, sample);
  }

  segment.lastPoint = {
    t: sample.t,
    segmentIndex: segment.index,
    lat: sample.lat,
    lng: sample.lng,
    altM: ascent.altM,
    speedMs: speed.speedMs,
    accM: sample.accM,
  };
  return segment.lastPoint;
}

function closeSegment(builder: TrackBuilder): TrackPoint[] {
  const { segment, totals } = builder;
  if (!segment.lastPoint) return [];
  const points = flushStopFilter(segment.stopFilter).map((classified) =>
    addPoint(builder, classified),
  );
  totals.ascentM += flushAscentEstimator(segment.ascentEstimator);
  builder.segment = createSegmentState(segment.index + 1);
  return points;
}

function addReleasedSamples(
  builder: TrackBuilder,
  releasedSamples: ReleasedSample[],
): TrackPoint[] {
  return releasedSamples.flatMap(({ sample, isConnected }) =>
    (isConnected ? [] : closeSegment(builder)).concat(
      filterStop(builder.segment.stopFilter, sample).map((classified) =>
        addPoint(builder, classified),
      ),
    ),
  );
}

function addFreshSamples(
  builder: TrackBuilder,
  samples: Sample[],
): TrackPoint[] {
  return addReleasedSamples(
    builder,
    samples.flatMap((sample) => filterJump(builder.jumpFilter, sample)),
  );
}

/** Ends the current segment, and returns the points that the filters still held. */
export function flushTrackBuilder(builder: TrackBuilder): TrackPoint[] {
  const points = [
    ...addFreshSamples(builder, flushStaleFixFilter(builder.staleFixFilter)),
    ...addReleasedSamples(builder, flushJumpFilter(builder.jumpFilter)),
    ...closeSegment(builder),
  ];
  builder.staleFixFilter = createStaleFixFilter();
  builder.jumpFilter = createJumpFilter();
  return points;
}

/**
 * Updates `builder`, and returns the points that are now certain.
 * @param sample Later than every earlier sample.
 */
export function addSample(builder: TrackBuilder, sample: Sample): TrackPoint[] {
  const { lastSample } = builder;
  const startsSegment =
    lastSample !== null &&
    (sample.segmentIndex !== lastSample.segmentIndex ||
      sample.t - lastSample.t > MAX_GAP_MS);
  builder.lastSample = sample;
  return (startsSegment ? flushTrackBuilder(builder) : []).concat(
    addFreshSamples(builder, filterStaleFix(builder.staleFixFilter, sample)),
  );
}

/** A segment without length is a false position or a pause between two pauses. */
function dropStationarySegments(points: TrackPoint[]): TrackPoint[] {
  const segments = splitIntoSegments(points);
  const drivenSegments = segments.filter((segment) =>
    segment.some(
      ({ lat, lng }) => lat !== segment[0].lat || lng !== segment[0].lng,
    ),
  );
  return drivenSegments.length > 0
    ? drivenSegments.flat()
    : (segments.at(-1) ?? []);
}

/** @param samples All samples of a drive, in time order. */
export function buildTrack(
  samples: readonly Sample[],
  sampleSec: SampleInterval,
): Track {
  const builder = createTrackBuilder();
  // Samples that arrived late were stored without the interval check.
  const points = samples.flatMap((sample) =>
    isSampleDue(sample.t - (builder.lastSample?.t ?? -Infinity), sampleSec)
      ? addSample(builder, sample)
      : [],
  );
  const drivenPoints = dropStationarySegments(
    points.concat(flushTrackBuilder(builder)),
  );
  if (!hasJitter(drivenPoints))
    return { points: drivenPoints, totals: builder.totals };
  const smoothedPoints = smoothJitter(drivenPoints);
  const distanceM = measureSegmentsLengthM(splitIntoSegments(smoothedPoints));
  return { points: smoothedPoints, totals: { ...builder.totals, distanceM } };
}
