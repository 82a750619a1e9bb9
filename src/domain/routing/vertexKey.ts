import type { Coordinate } from 'domain/geometry/coordinate';

const UNITS_PER_DEGREE = 1e5;
const UNITS_PER_ROW = 360 * UNITS_PER_DEGREE + 1;

/** An integer that identifies a position at precision 5. Routes over one road share its vertices, and so their keys. */
export function getVertexKey({ lat, lng }: Coordinate): number {
  return (
    Math.round(lat * UNITS_PER_DEGREE) * UNITS_PER_ROW +
    Math.round(lng * UNITS_PER_DEGREE)
  );
}
