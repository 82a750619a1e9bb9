import { z } from 'zod';

import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { decodePolyline } from 'domain/geometry/polyline';
import { joinLegs } from 'domain/routing/joinLegs';
import {
  ProviderError,
  type ProviderFailure,
} from 'domain/routing/providerError';
import type { Twistiness } from 'domain/routing/routePlan';
import type {
  PointRole,
  RouterOptions,
  RequestPoint,
  RouterRoute,
} from 'domain/routing/routeRequest';
import type { Router } from 'services/interfaces/router';

import {
  parseJsonResponse,
  sendRequest,
  type HttpResponse,
  type ProviderEndpoint,
} from './httpClient';

export const VALHALLA_PRECISION = 6;
const MAX_LEG_GAP_M = 6;
const ALTERNATIVE_COUNT = 2;
const POINT_CUTOFF_M = 2000;
const WAYPOINT_CUTOFF_M = 150_000;

/** 503 is the default status of nginx's rate limiter. */
const RATE_LIMIT_STATUSES = [429, 503];

const FAILURES_BY_ERROR_CODE: Partial<Record<number, ProviderFailure>> = {
  154: 'tooLong',
  170: 'noRoute',
  171: 'noRoadNearPoint',
  442: 'noRoute',
};

const USE_CURVATURE_BY_TWIST: Record<Twistiness, number> = {
  1: 0.5,
  2: 0.625,
  3: 0.75,
  4: 0.875,
  5: 1,
};

/** Without `exclude_ferry`, a point near the coast snaps to a ferry line. */
function getSnapping(role: PointRole, avoidTolls: boolean): object {
  if (role === 'waypoint') {
    // Valhalla enters an excluded road to reach a point on it, so a waypoint must stay off such roads.
    return {
      search_cutoff: WAYPOINT_CUTOFF_M,
      search_filter: {
        min_road_class: 'tertiary',
        max_road_class: 'trunk',
        exclude_ferry: true,
        exclude_ramp: true,
        exclude_tunnel: true,
        exclude_toll: avoidTolls,
      },
    };
  }
  return {
    search_cutoff: POINT_CUTOFF_M,
    search_filter: {
      exclude_ferry: true,
      ...(role === 'landmark' && { min_road_class: 'unclassified' }),
    },
  };
}

const tripSchema = z.object({
  legs: z.array(z.object({ shape: z.string().min(1) })).min(1),
  summary: z.object({
    length: z.number().nonnegative(),
    time: z.number().nonnegative(),
  }),
});

type Trip = z.infer<typeof tripSchema>;

const routeResponseSchema = z.object({
  trip: tripSchema,
  alternates: z.array(z.object({ trip: tripSchema })).default([]),
});

const errorResponseSchema = z.object({
  error_code: z.number(),
  error: z.string(),
});

function buildRequestBody(
  points: readonly RequestPoint[],
  { alternatives, avoidMotorways, avoidTolls, vehicle, twist }: RouterOptions,
): object {
  const costing = vehicle === 'car' ? 'auto' : 'motorcycle';
  return {
    locations: points.map(({ lat, lng, role, heading }) => ({
      lat,
      lon: lng,
      type: 'break',
      ...(heading !== undefined && { heading: Math.round(heading) % 360 }),
      ...getSnapping(role, avoidTolls),
    })),
    costing,
    costing_options: {
      [costing]: {
        exclude_ferries: true,
        exclude_highways: avoidMotorways,
        exclude_tolls: avoidTolls,
        use_tracks: 0,
        use_living_streets: 0,
        ...(vehicle === 'motorcycle' && {
          use_curvature: USE_CURVATURE_BY_TWIST[twist],
        }),
      },
    },
    alternates: alternatives ? ALTERNATIVE_COUNT : 0,
    directions_type: 'none',
    units: 'kilometers',
  };
}

function throwIfRejected({ status, body }: HttpResponse): void {
  if (RATE_LIMIT_STATUSES.includes(status)) {
    throw new ProviderError(
      'rateLimited',
      `Valhalla answered with HTTP status ${status}`,
    );
  }
  // A proxy's HTML error page has no code; parseJsonResponse reports its status.
  if (status !== 400 || !body.startsWith('{')) return;
  const { error_code: errorCode, error } = parseJsonResponse(
    { status: 200, body },
    errorResponseSchema,
  );
  throw new ProviderError(
    FAILURES_BY_ERROR_CODE[errorCode] ?? 'refused',
    `Valhalla error ${errorCode}: ${error}`,
  );
}

function decodeLegs(trip: Trip, pointCount: number): Coordinate[][] {
  try {
    if (trip.legs.length !== pointCount - 1) {
      throw new RangeError(`${trip.legs.length} legs for ${pointCount} points`);
    }
    return trip.legs.map(({ shape }) =>
      decodePolyline(shape, VALHALLA_PRECISION),
    );
  } catch (cause) {
    throw new ProviderError('invalidResponse', 'The trip has invalid legs', {
      cause,
    });
  }
}

function convertTrip(trip: Trip, pointCount: number): RouterRoute {
  const legs = decodeLegs(trip, pointCount);
  // At a road that can be entered but not left, Valhalla starts the next leg on another road and reports no error.
  const gapIndex = legs.findIndex(
    (leg, index) =>
      index > 0 &&
      measureDistanceM(legs[index - 1].at(-1)!, leg[0]) > MAX_LEG_GAP_M,
  );
  if (gapIndex >= 0) {
    throw new ProviderError(
      'noRoute',
      `The legs do not join at point ${gapIndex}`,
    );
  }
  return {
    ...joinLegs(legs),
    distanceM: Math.round(trip.summary.length * 1000),
    durationS: Math.round(trip.summary.time),
  };
}

export function createValhallaRouter(endpoint: ProviderEndpoint): Router {
  return {
    async route(points, options, signal) {
      const response = await sendRequest(endpoint, {
        path: '/route',
        content: {
          type: 'application/json',
          body: JSON.stringify(buildRequestBody(points, options)),
        },
        signal,
      });
      throwIfRejected(response);
      const { trip, alternates } = parseJsonResponse(
        response,
        routeResponseSchema,
      );
      return [trip, ...alternates.map((alternate) => alternate.trip)].map(
        (eachTrip) => convertTrip(eachTrip, points.length),
      );
    },
  };
}
