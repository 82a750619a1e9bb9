import type { Coordinate } from 'domain/geometry/coordinate';
import { offsetCoordinate } from 'domain/geometry/geodesy';
import { createRandom } from 'domain/routing/random';

const EDGE_LENGTH_M = 25;

/** A seeded loop of about `lengthKm` from 46,10 with irregular bends at every scale, like a routed line. */
export function buildRoadLine(
  lengthKm: number,
  seed: number = 1,
): Coordinate[] {
  const random = createRandom(seed);
  const edgeCount = Math.round((lengthKm * 1000) / EDGE_LENGTH_M);
  const line = [{ lat: 46, lng: 10 }];
  let turn = 0;
  let deviation = 0;
  for (let index = 0; index < edgeCount; index++) {
    turn = 0.7 * turn + 22 * (random() - 0.5);
    deviation = 0.95 * deviation + turn;
    const bearing = (360 * index) / edgeCount + deviation;
    line.push(offsetCoordinate(line[index], bearing, EDGE_LENGTH_M));
  }
  // Spreading the remaining gap over every edge closes the loop.
  const latGap = line[0].lat - line[edgeCount].lat;
  const lngGap = line[0].lng - line[edgeCount].lng;
  return line.map(({ lat, lng }, index) => ({
    lat: lat + (latGap * index) / edgeCount,
    lng: lng + (lngGap * index) / edgeCount,
  }));
}
