import type { Coordinate, Point } from 'domain/geometry/coordinate';
import type { EncodedPath } from 'domain/geometry/polyline';
import type { Twistiness } from 'domain/routing/routePlan';

export type RouteSource = 'generated' | 'gpx' | 'link' | 'road' | 'drive';

export const MAX_NAME_LENGTH = 120;

export interface Route extends EncodedPath {
  id: string;
  name: string;
  /** ISO 8601, UTC. */
  createdAt: string;
  source: RouteSource;
  start: Point;
  /** Null for a loop. */
  finish: Point | null;
  /** True when the start may be the user's home, so that sharing offers to hide it. */
  isStartPrivate: boolean;
  via: Point[];
  /** Null, like `twist`, when the generator did not make the route. */
  targetKm: number | null;
  twist: Twistiness | null;
  scenic: boolean;
  avoidMotorways: boolean;
  avoidTolls: boolean;
  fewerBumps: boolean;
  distanceM: number;
  /** Null when unknown. */
  durationS: number | null;
  /** Null when unknown; an empty array means that none is mapped. */
  bumps: Coordinate[] | null;
  viewpointNames: string[];
  roadId: string | null;
}
