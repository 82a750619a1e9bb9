import { METERS_PER_DEGREE } from 'domain/geometry/geodesy';

/** A line through `[east, north]` positions in kilometres from 0,0. */
export function buildGridLine(...positionsKm) {
  return positionsKm.map(([eastKm, northKm]) => ({
    lat: Number(((northKm * 1000) / METERS_PER_DEGREE).toFixed(5)),
    lng: Number(((eastKm * 1000) / METERS_PER_DEGREE).toFixed(5)),
  }));
}

/** A path with a stop at each end and at each of `stopIndexes`. */
export function buildPath(line, stopIndexes = []) {
  return {
    line,
    anchors: [0, ...stopIndexes, line.length - 1].map((vertexIndex) => ({
      role: 'stop',
      vertexIndex,
    })),
  };
}
