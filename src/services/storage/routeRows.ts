import { z } from 'zod';

import { coordinateSchema, pointSchema } from 'domain/geometry/coordinate';
import { decodePath, type EncodedPath } from 'domain/geometry/polyline';
import { encodeThumbnail } from 'domain/geometry/simplifyPath';
import type { Route } from 'domain/routes/route';
import { routePreferencesSchema } from 'domain/routing/routePlan';

export interface RouteRow {
  id: string;
  name: string;
  created_at: string;
  source: string;
  distance_m: number;
  duration_s: number | null;
  /** JSON of an EncodedPath. */
  thumbnail: string;
  /** JSON of the Route fields that have no column. */
  details: string;
  polyline: string;
}

export type RouteListRow = Omit<RouteRow, 'details' | 'polyline'>;

export interface RouteListItem extends Pick<
  Route,
  'id' | 'name' | 'createdAt' | 'source' | 'distanceM' | 'durationS'
> {
  thumbnail: EncodedPath;
}

const pathSchema = z.object({
  polyline: z.string().regex(/^[?-~]+$/),
  gapIndexes: z.array(z.int().positive()),
});

const columnsSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime({ offset: true }),
  source: z.enum(['generated', 'gpx', 'link', 'road', 'drive']),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative().nullable(),
});

const listItemSchema: z.ZodType<RouteListItem> = columnsSchema.extend({
  thumbnail: pathSchema,
});

export const routeSchema: z.ZodType<Route> = columnsSchema.extend({
  ...pathSchema.shape,
  start: pointSchema,
  finish: pointSchema.nullable(),
  isStartPrivate: z.boolean(),
  via: z.array(pointSchema),
  targetKm: z.number().nullable(),
  twist: routePreferencesSchema.shape.twist.nullable(),
  scenic: z.boolean(),
  avoidMotorways: z.boolean(),
  avoidTolls: z.boolean(),
  fewerBumps: z.boolean(),
  bumps: z.array(coordinateSchema).nullable(),
  viewpointNames: z.array(z.string()),
  roadId: z.string().nullable(),
});

/** @throws ZodError when `route` is invalid, so that nothing is stored that cannot be read back. */
export function createRouteRow(route: Route): RouteRow {
  const {
    id,
    name,
    createdAt,
    source,
    distanceM,
    durationS,
    polyline,
    ...details
  } = routeSchema.parse(route);
  return {
    id,
    name,
    created_at: createdAt,
    source,
    distance_m: distanceM,
    duration_s: durationS,
    thumbnail: JSON.stringify(encodeThumbnail(decodePath(route))),
    details: JSON.stringify(details),
    polyline,
  };
}

function mapColumns(row: RouteListRow): Record<string, unknown> {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.created_at,
    source: row.source,
    distanceM: row.distance_m,
    durationS: row.duration_s,
  };
}

export function parseRouteListRow(row: RouteListRow): RouteListItem {
  return listItemSchema.parse({
    ...mapColumns(row),
    thumbnail: JSON.parse(row.thumbnail),
  });
}

export function parseRouteRow(row: RouteRow): Route {
  return routeSchema.parse({
    ...JSON.parse(row.details),
    ...mapColumns(row),
    polyline: row.polyline,
  });
}
