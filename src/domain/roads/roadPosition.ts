import { scaleLinear } from 'd3-scale';

import type { Coordinate } from 'domain/geometry/coordinate';
import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';
import { decodePolyline } from 'domain/geometry/polyline';

import type { HeightProfile } from './heightProfile';
import type { Landmark, Road } from './road';

export interface RoadPosition {
  coordinate: Coordinate;
  distanceKm: number;
  elevationM: number;
  nearestLandmark: Landmark;
}

/** Creates a function from a distance along the real road to the matching point of its drawn line. */
export function createRoadLocator(
  road: Road,
  { samples }: HeightProfile,
): (distanceKm: number) => RoadPosition {
  const line = measureLine(decodePolyline(road.polyline));
  const distancesKm = samples.map((sample) => sample.distanceKm);
  const toElevationM = scaleLinear(
    distancesKm,
    samples.map((sample) => sample.elevationM),
  ).clamp(true);
  // An outline cuts the bends, so each of its edges is shorter than the road by a different factor.
  const toLineDistanceM =
    road.lineKind === 'outline'
      ? scaleLinear(distancesKm, line.distancesM)
      : scaleLinear([0, road.lengthKm], [0, line.lengthM]);

  return (distanceKm) => {
    const measureOffsetKm = (landmark: Landmark): number =>
      Math.abs(landmark.distanceKm - distanceKm);
    return {
      distanceKm,
      coordinate: getPositionAt(line, toLineDistanceM(distanceKm)),
      elevationM: toElevationM(distanceKm),
      nearestLandmark: road.landmarks.reduce((nearest, landmark) =>
        measureOffsetKm(landmark) < measureOffsetKm(nearest)
          ? landmark
          : nearest,
      ),
    };
  };
}
