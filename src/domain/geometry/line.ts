import type { Coordinate } from './coordinate';
import { interpolateCoordinate, measureDistanceM } from './geodesy';

export function measureLineLengthM(line: readonly Coordinate[]): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    lengthM += measureDistanceM(line[index - 1], line[index]);
  }
  return lengthM;
}

/** Total length of separate segments; the gaps between them add nothing. */
export function measureSegmentsLengthM(
  segments: readonly (readonly Coordinate[])[],
): number {
  return segments.reduce(
    (totalM, segment) => totalM + measureLineLengthM(segment),
    0,
  );
}

/** Distance from the start of `line` to each of its vertices. */
export function accumulateDistancesM(line: readonly Coordinate[]): number[] {
  const distancesM = line.length === 0 ? [] : [0];
  for (let index = 1; index < line.length; index++) {
    distancesM.push(
      distancesM[index - 1] + measureDistanceM(line[index - 1], line[index]),
    );
  }
  return distancesM;
}

/** Positions every `intervalM` along `line`, from its first vertex. The remainder at the end is dropped. */
export function resampleLine(
  line: readonly Coordinate[],
  intervalM: number,
): Coordinate[] {
  const samples = line.slice(0, 1);
  let offsetM = intervalM;
  for (let index = 1; index < line.length; index++) {
    const edgeM = measureDistanceM(line[index - 1], line[index]);
    while (offsetM <= edgeM) {
      samples.push(
        interpolateCoordinate(line[index - 1], line[index], offsetM / edgeM),
      );
      offsetM += intervalM;
    }
    offsetM -= edgeM;
  }
  return samples;
}
