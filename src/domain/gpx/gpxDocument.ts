import type { Coordinate } from 'domain/geometry/coordinate';

/** A field is null when the file omits it or its value is invalid. */
export interface GpxPoint extends Coordinate {
  /** Epoch milliseconds. */
  t: number | null;
  altM: number | null;
  speedMs: number | null;
}

/** A `trk` or an `rte`. */
export interface GpxPath {
  name: string | null;
  /** In file order; no segment is empty. */
  segments: GpxPoint[][];
}

export interface GpxDocument {
  name: string | null;
  tracks: GpxPath[];
  routes: GpxPath[];
  waypointCount: number;
}

/** A path that the user can save as a route. */
export interface GpxEntry extends GpxPath {
  pointCount: number;
  /** The gaps between segments add nothing. */
  distanceM: number;
}
