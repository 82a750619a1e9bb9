import type { RequestRoutes } from 'domain/routing/routeRequest';

export interface Router {
  route: RequestRoutes;
}
