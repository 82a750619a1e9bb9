import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import type { Coordinate } from 'domain/geometry/coordinate';
import {
  decodePath,
  encodePolyline,
  type EncodedPath,
} from 'domain/geometry/polyline';
import { encodeSimplifiedPath } from 'domain/geometry/simplifyPath';
import { createRouteFromPath } from 'domain/routes/createRouteFromPath';
import { MAX_NAME_LENGTH, type Route } from 'domain/routes/route';

import {
  decodePayload,
  encodePayload,
  LINK_FORMAT_VERSION,
} from './linkPayload';

const MAX_VERTEX_COUNT = 500;
const MAX_DISTANCE_M = 200_000_000;
const MAX_DURATION_S = 365 * 24 * 60 * 60;

/** Changing this would give a saved link a second id. */
const ROUTE_ID_NAMESPACE = 'b6f1c0de-52a7-4c1e-9d38-7e40a5c2f913';

const contentSchema = z.object({
  name: z.string().max(MAX_NAME_LENGTH).trim().min(1),
  polyline: z.string(),
  gapIndexes: z.array(z.int().positive()),
  distanceM: z.number().min(0).max(MAX_DISTANCE_M),
  durationS: z.number().min(0).max(MAX_DURATION_S).nullable(),
});

/** All that a link reveals about a route. */
export interface SharedRoute extends Pick<
  Route,
  'name' | 'distanceM' | 'durationS'
> {
  segments: Coordinate[][];
}

export type LinkResult =
  | { status: 'valid'; route: Route }
  | { status: 'damaged'; cause: string }
  | { status: 'newerVersion' };

export function toSharedRoute(route: Route): SharedRoute {
  const { name, distanceM, durationS } = route;
  return { name, distanceM, durationS, segments: decodePath(route) };
}

/** @throws ZodError when a value is outside what `decodeRouteLink` accepts. */
export function encodeRouteLink(route: SharedRoute): string {
  const content = contentSchema.parse({
    name: route.name.slice(0, MAX_NAME_LENGTH),
    ...encodeSimplifiedPath(route.segments, MAX_VERTEX_COUNT),
    distanceM: route.distanceM,
    // A false timestamp in an imported file must not make the route unshareable.
    durationS: (route.durationS ?? 0) > MAX_DURATION_S ? null : route.durationS,
  });
  return encodePayload(LINK_FORMAT_VERSION, content);
}

function parseSegments(path: EncodedPath): Coordinate[][] {
  const segments = decodePath(path);
  const line = segments.flat();
  if (line.length < 2 || line.length > MAX_VERTEX_COUNT) {
    throw new RangeError(
      `Vertex count ${line.length} is outside 2 to ${MAX_VERTEX_COUNT}`,
    );
  }
  if (segments.some((segment) => segment.length === 0)) {
    throw new RangeError('gapIndexes must increase and lie within the line');
  }
  // The codec decodes any text without complaint.
  if (encodePolyline(line) !== path.polyline) {
    throw new Error('polyline is not an encoded polyline');
  }
  return segments;
}

/** The route's id is derived from `payload`, so that saving a link twice makes one route. */
export function decodeRouteLink(
  payload: string,
  createdAt: string,
): LinkResult {
  try {
    const { version, readContent } = decodePayload(payload);
    if (version > LINK_FORMAT_VERSION) return { status: 'newerVersion' };
    const content = contentSchema.parse(readContent());
    const route = createRouteFromPath(parseSegments(content), {
      id: createNameBasedUuid(payload, ROUTE_ID_NAMESPACE),
      name: content.name,
      createdAt,
      source: 'link',
      isStartPrivate: false,
      distanceM: content.distanceM,
      durationS: content.durationS,
    });
    return { status: 'valid', route };
  } catch (error) {
    return { status: 'damaged', cause: String(error) };
  }
}
