import { z } from 'zod';

import { decodePolyline } from 'domain/geometry/polyline';
import { joinLegs } from 'domain/routing/joinLegs';
import {
  ProviderError,
  type ProviderFailure,
} from 'domain/routing/providerError';
import type { Twistiness } from 'domain/routing/routePlan';
import type {
  PointRole,
  RequestOptions,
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

const VALHALLA_PRECISION = 6;
const ALTERNATIVE_COUNT = 2;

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

// Without `exclude_ferry`, a point near the coast snaps to a ferry line.
const NEAREST_ROAD = {
  search_cutoff: 2000,
  search_filter: { exclude_ferry: true },
};

const SNAPPING_BY_ROLE: Record<PointRole, object> = {
  stop: NEAREST_ROAD,
  viewpoint: NEAREST_ROAD,
  trace: NEAREST_ROAD,
  waypoint: {
    search_cutoff: 150_000,
    search_filter: {
      min_road_class: 'tertiary',
      exclude_ferry: true,
      exclude_ramp: true,
      exclude_tunnel: true,
    },
  },
  landmark: {
    search_cutoff: 2000,
    search_filter: { min_road_class: 'unclassified', exclude_ferry: true },
  },
};

const tripSchema = z.object({
  legs: z.array(z.object({ shape: z.string().min(1) })).min(1),
  summary: z.object({
    length: z.number().nonnegative(),
    time: z.number().nonnegative(),
  }),
});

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
  { alternatives, avoidMotorways, avoidTolls, vehicle, twist }: RequestOptions,
): object {
  const costing = vehicle === 'car' ? 'auto' : 'motorcycle';
  return {
    locations: points.map(({ lat, lng, role, heading }) => ({
      lat,
      lon: lng,
      type: 'break',
      ...(heading !== undefined && { heading: Math.round(heading) % 360 }),
      ...SNAPPING_BY_ROLE[role],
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

function convertTrip(
  { legs, summary }: z.infer<typeof tripSchema>,
  pointCount: number,
): RouterRoute {
  try {
    if (legs.length !== pointCount - 1) {
      throw new RangeError(`${legs.length} legs for ${pointCount} points`);
    }
    return {
      ...joinLegs(
        legs.map(({ shape }) => decodePolyline(shape, VALHALLA_PRECISION)),
      ),
      distanceM: Math.round(summary.length * 1000),
      durationS: Math.round(summary.time),
    };
  } catch (cause) {
    throw new ProviderError('invalidResponse', 'The trip has invalid legs', {
      cause,
    });
  }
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
