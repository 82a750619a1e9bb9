import { measureSegmentsLengthM } from 'domain/geometry/line';
import { createRouteFromPath } from 'domain/routes/createRouteFromPath';

/** A line that winds north from 46,10, with a vertex about every 25 m. */
export function buildWindingLine(vertexCount = 400) {
  return Array.from({ length: vertexCount }, (_, index) => ({
    lat: 46 + index * 0.0002,
    lng: 10 + 0.001 * Math.sin(index / 5),
  }));
}

export function buildRoute({
  segments = [buildWindingLine()],
  ...overrides
} = {}) {
  const route = createRouteFromPath(segments, {
    id: 'route-1',
    name: 'Valley run',
    createdAt: '2026-09-20T08:00:00.000Z',
    source: 'generated',
    isStartPrivate: false,
    distanceM: measureSegmentsLengthM(segments),
    durationS: 900,
  });
  return { ...route, ...overrides };
}
