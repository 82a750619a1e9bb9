import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Coordinate } from 'domain/geometry/coordinate';
import { offsetCoordinate } from 'domain/geometry/geodesy';
import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';
import type { Sample } from 'domain/recording/locationFix';

export interface SyntheticDrivePlan {
  seed: number;
  start: Coordinate;
  startMs: number;
  distanceM: number;
  /** Between the lowest and the highest point, approximately. */
  reliefM: number;
  sampleSec: number;
}

const STEP_M = 40;
const BASE_ALTITUDE_M = 60;
const ACCELERATION_MS2 = 1.2;

/** A smooth function of distance within [-1, 1]. */
type Wave = (distanceM: number) => number;

function createWaveFactory(seed: number): (wavelengthM: number) => Wave {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  return (wavelengthM) => {
    const terms = [1, 1.6, 2.7].map((harmonic) => ({
      frequency:
        (2 * Math.PI * harmonic * (0.8 + 0.4 * uniformFloat64(generator))) /
        wavelengthM,
      phase: 2 * Math.PI * uniformFloat64(generator),
    }));
    return (distanceM) =>
      terms.reduce(
        (sum, { frequency, phase }) =>
          sum + Math.sin(frequency * distanceM + phase),
        0,
      ) / terms.length;
  };
}

/** Walks along `getHeading`, in radians, and spreads the error so that the walk ends at `start`. */
function createLoop(
  start: Coordinate,
  lengthM: number,
  getHeading: (distanceM: number) => number,
): Coordinate[] {
  const offsets = [{ east: 0, north: 0 }];
  for (let distanceM = 0; distanceM < lengthM; distanceM += STEP_M) {
    const { east, north } = offsets[offsets.length - 1];
    const heading = getHeading(distanceM);
    offsets.push({
      east: east + STEP_M * Math.sin(heading),
      north: north + STEP_M * Math.cos(heading),
    });
  }
  const error = offsets[offsets.length - 1];
  return offsets.map(({ east, north }, index) => {
    const fraction = index / (offsets.length - 1);
    return offsetCoordinate(
      offsetCoordinate(start, 90, east - error.east * fraction),
      0,
      north - error.north * fraction,
    );
  });
}

/** GPS samples of an invented winding loop, which follows no real road. */
export function createSyntheticSamples(plan: SyntheticDrivePlan): Sample[] {
  const createWave = createWaveFactory(plan.seed);
  const getCourse = createWave(plan.distanceM / 2.5);
  const getSweep = createWave(plan.distanceM / 14);
  const getBend = createWave(900);
  const getTwist = createWave(plan.distanceM / 3);
  const getTraffic = createWave(5000);
  const getHill = createWave(plan.distanceM / 3.5);
  const getTwistiness = (distanceM: number): number =>
    Math.max(0.05, 0.25 + getTwist(distanceM));

  const line = measureLine(
    createLoop(
      plan.start,
      plan.distanceM,
      (distanceM) =>
        plan.seed +
        (2 * Math.PI * distanceM) / plan.distanceM +
        1.3 * getCourse(distanceM) +
        0.8 * getSweep(distanceM) +
        1.5 * getTwistiness(distanceM) * getBend(distanceM),
    ),
  );

  const samples: Sample[] = [];
  let distanceM = 0;
  let speedMs = 0;
  while (distanceM < line.lengthM) {
    const targetSpeedMs =
      21 - 11 * getTwistiness(distanceM) + 4 * getTraffic(distanceM);
    distanceM += speedMs * plan.sampleSec;
    const climb = Math.sin((Math.PI * distanceM) / line.lengthM) ** 2;
    samples.push({
      ...getPositionAt(line, distanceM),
      t: plan.startMs + samples.length * plan.sampleSec * 1000,
      segmentIndex: 0,
      altM:
        BASE_ALTITUDE_M +
        plan.reliefM * (0.1 + 0.9 * climb) * (0.7 + 0.3 * getHill(distanceM)),
      speedMs,
      accM: 5,
    });
    speedMs = Math.min(
      targetSpeedMs,
      speedMs + ACCELERATION_MS2 * plan.sampleSec,
    );
  }
  return samples;
}
