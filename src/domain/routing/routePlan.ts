import { z } from 'zod';

import type { Coordinate, Point } from 'domain/geometry/coordinate';

export const MIN_TARGET_KM = 20;
export const MAX_TARGET_KM = 500;

export const COMPASS_BEARINGS = {
  north: 0,
  northEast: 45,
  east: 90,
  southEast: 135,
  south: 180,
  southWest: 225,
  west: 270,
  northWest: 315,
} as const;

export type CompassDirection = keyof typeof COMPASS_BEARINGS;

export const COMPASS_DIRECTIONS = Object.keys(
  COMPASS_BEARINGS,
) as CompassDirection[];

export const routePreferencesSchema = z.object({
  targetKm: z.number().positive().max(MAX_TARGET_KM),
  twist: z.literal([1, 2, 3, 4, 5]),
  scenic: z.boolean(),
  avoidMotorways: z.boolean(),
  avoidTolls: z.boolean(),
  fewerBumps: z.boolean(),
  vehicle: z.enum(['car', 'motorcycle']),
  direction: z.enum(COMPASS_DIRECTIONS).nullable(),
});

export type RoutePreferences = z.infer<typeof routePreferencesSchema>;
export type Twistiness = RoutePreferences['twist'];
export type Vehicle = RoutePreferences['vehicle'];

/** The input of route generation. */
export interface RoutePlan extends RoutePreferences {
  start: Point;
  /** Null for a loop. */
  finish: Point | null;
  /** Pass-through points, visited in order. */
  via: Point[];
  /**
   * Every landmark of a Road Book road in driving order, both ends included; otherwise empty.
   * They lie beside the road rather than on it, and `targetKm` may then be under MIN_TARGET_KM.
   */
  roadLandmarks: Coordinate[];
}

export interface Viewpoint extends Coordinate {
  name: string;
}
