import { normalizeDegrees, type Coordinate } from 'domain/geometry/coordinate';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';

/** Cell keys stay small integers. Cells that share a key only add distance tests. */
const CELLS_PER_ROW = 16_381;

/** A spatial hash that, unlike a packed tree, can be queried while it grows. */
export interface PointGrid<Value> {
  add(position: Coordinate, value: Value): void;
  /** The values of the points within the grid's radius of `position`. */
  findNear(position: Coordinate): Value[];
}

/** @param origin Distances are measured in the tangent plane at this position. */
export function createPointGrid<Value>(
  origin: Coordinate,
  radiusM: number,
): PointGrid<Value> {
  type Entry = { x: number; y: number; value: Value; next: Entry | undefined };
  const cells = new Map<number, Entry>();
  // A cell is two radii wide, so a circle touches four cells at most.
  const yScale = METERS_PER_DEGREE / (2 * radiusM);
  const xScale = yScale * Math.cos(origin.lat * RADIANS_PER_DEGREE);

  return {
    add({ lat, lng }, value) {
      const x = normalizeDegrees(lng - origin.lng) * xScale;
      const y = (lat - origin.lat) * yScale;
      const key = Math.floor(y) * CELLS_PER_ROW + Math.floor(x);
      cells.set(key, { x, y, value, next: cells.get(key) });
    },
    findNear({ lat, lng }) {
      const x = normalizeDegrees(lng - origin.lng) * xScale;
      const y = (lat - origin.lat) * yScale;
      const firstKey =
        Math.floor(y - 0.5) * CELLS_PER_ROW + Math.floor(x - 0.5);
      const values: Value[] = [];
      for (let corner = 0; corner < 4; corner++) {
        const key = firstKey + (corner >> 1) * CELLS_PER_ROW + (corner & 1);
        for (let entry = cells.get(key); entry; entry = entry.next) {
          const east = entry.x - x;
          const north = entry.y - y;
          if (east * east + north * north <= 0.25) values.push(entry.value);
        }
      }
      return values;
    },
  };
}
