import type { Coordinate } from 'domain/geometry/coordinate';

/** A waypoint or the destination of a navigation URL. */
export interface Stop {
  position: Coordinate;
  /** Along the route's line, from its start. Gaps add nothing. */
  distanceM: number;
  /** True for the start, the finish, a pass-through point and either end of a gap. */
  isRequired: boolean;
}
