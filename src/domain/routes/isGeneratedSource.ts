import type { RouteSource } from './route';

/** Whether the route's line came from the router, and not from a file, a link or a recording. */
export function isGeneratedSource(source: RouteSource): boolean {
  return source === 'generated' || source === 'road';
}
