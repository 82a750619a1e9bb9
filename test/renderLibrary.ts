import { createDatabase } from 'services/storage/database';
import { createRouteRepository } from 'services/storage/routeRepository';

import { createFakeAdapters } from '../dev/fakes/createFakeAdapters';
import { buildRoute } from './builders/buildRoute';
import { openMenuEntry, renderApp } from './renderApp';

/** Routes named "Route 1" to "Route <routeCount>". */
export function buildNumberedRoutes(routeCount) {
  return Array.from({ length: routeCount }, (_, index) =>
    buildRoute({ id: `route-${index + 1}`, name: `Route ${index + 1}` }),
  );
}

/** A fake phone on which `routes` were saved earlier. */
export async function createAdaptersWithRoutes(routes) {
  const adapters = createFakeAdapters();
  const repository = createRouteRepository(createDatabase(adapters));
  for (const route of routes) await repository.saveRoute(route, 'pro');
  return adapters;
}

/** Launches the app with `routes` saved and opens the Library. */
export async function renderLibrary(routes, options) {
  const adapters = await createAdaptersWithRoutes(routes);
  const app = await renderApp({ adapters, ...options });
  await openMenuEntry('Library');
  return app;
}
