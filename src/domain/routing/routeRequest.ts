import type { Coordinate } from 'domain/geometry/coordinate';

import type { Twistiness, Vehicle } from './routePlan';

/** The most points in one request; the server's `max_locations` must allow it. */
export const MAX_REQUEST_POINTS = 50;

/**
 * How the router snaps a point to a road.
 * - `stop`: chosen by the user. The nearest road within 2 km.
 * - `viewpoint`: a scenic viewpoint. The nearest road within 2 km.
 * - `waypoint`: generated, and possibly far from any road. The nearest through road.
 * - `landmark`: beside a Road Book road. The nearest road that is not a street or a driveway.
 * - `trace`: taken from a line that the router returned. That same road.
 */
export type PointRole =
  'stop' | 'viewpoint' | 'waypoint' | 'landmark' | 'trace';

export interface RequestPoint extends Coordinate {
  role: PointRole;
  /** Direction of travel in degrees clockwise from north. */
  heading?: number;
}

export interface RouterOptions {
  /** Routers return alternatives only for a request of two points. */
  alternatives: boolean;
  avoidMotorways: boolean;
  avoidTolls: boolean;
  vehicle: Vehicle;
  twist: Twistiness;
}

export interface RouterRoute {
  /** Precision 5. */
  polyline: string;
  distanceM: number;
  durationS: number;
  /** For each request point, the index of the vertex that it snapped to. */
  pointIndexes: number[];
}

/**
 * Resolves to at least one route, the router's first choice first.
 * @throws ProviderError
 */
export type RequestRoutes = (
  points: readonly RequestPoint[],
  options: RouterOptions,
  signal?: AbortSignal,
) => Promise<RouterRoute[]>;
