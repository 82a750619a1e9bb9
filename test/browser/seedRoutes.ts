import { buildRoadLine } from '../builders/buildRoadLine';
import { buildRoute } from '../builders/buildRoute';

export const LONG_ROUTE_NAME =
  'Großglockner Hochalpenstraße, the Edelweißspitze and home by the Nockalmstraße before dark';

export const LIBRARY_ROUTES = [
  {
    name: 'Sunday morning loop',
    lengthKm: 62,
    isStartPrivate: true,
    bumps: [],
  },
  { name: 'Over the tops', lengthKm: 34, source: 'link', isOneWay: true },
  { name: LONG_ROUTE_NAME, lengthKm: 214, source: 'gpx', durationS: null },
  { name: 'Quick one after work', lengthKm: 21 },
  { name: 'Transfăgărășan', lengthKm: 180, source: 'road', isOneWay: true },
].map(({ lengthKm, isOneWay, ...overrides }, index) => {
  const loop = buildRoadLine(lengthKm, index + 1);
  const line = isOneWay ? loop.slice(0, loop.length / 2) : loop;
  return buildRoute({
    id: `route-${index}`,
    segments: [line],
    createdAt: new Date(Date.UTC(2026, 8, 20 - 9 * index, 12)).toISOString(),
    durationS: line.length * 1.9,
    ...overrides,
  });
});

export async function seedRoutes(app, routes = LIBRARY_ROUTES) {
  await app.control(async ({ services, refreshQueries }, newRoutes) => {
    for (const route of newRoutes)
      await services.routeRepository.saveRoute(route, 'pro');
    refreshQueries();
  }, routes);
}
