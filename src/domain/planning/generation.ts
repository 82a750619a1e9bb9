import { computeBoundingBox } from 'domain/geometry/boundingBox';
import { measureBearing } from 'domain/geometry/geodesy';
import { decodePolyline } from 'domain/geometry/polyline';
import type { Route } from 'domain/routes/route';
import type {
  GenerationOutcome,
  RouteOptionKind,
} from 'domain/routing/generationResult';
import {
  COMPASS_DIRECTIONS,
  type CompassDirection,
} from 'domain/routing/routePlan';

export interface GeneratedOption {
  kind: RouteOptionKind;
  direction: CompassDirection;
  route: Route;
}

/** The result of one tap on Generate, as Preview shows it. */
export interface Generation {
  outcome: GenerationOutcome;
  targetKm: number;
  options: GeneratedOption[];
  selectedIndex: number;
}

/** Where a route lies as seen from its start. It tells routes apart without naming a location. */
export function findRouteDirection(polyline: string): CompassDirection {
  const line = decodePolyline(polyline);
  const { south, west, north, east } = computeBoundingBox(line);
  const bearing = measureBearing(line[0], {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
  });
  const sectorCount = COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[
    Math.round((bearing * sectorCount) / 360) % sectorCount
  ];
}
