import { scaleLinear } from 'd3-scale';

import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';
import { decodePolyline, encodePolyline } from 'domain/geometry/polyline';
import { simplifySegments } from 'domain/geometry/simplify';
import type { Landmark, Road } from 'domain/roads/road';
import {
  ProviderError,
  type ProviderFailure,
} from 'domain/routing/providerError';
import type { RouterOptions, RouterRoute } from 'domain/routing/routeRequest';
import type { ProviderEndpoint } from 'services/adapters/httpClient';
import { createValhallaRouter } from 'services/adapters/valhallaRouter';

import { fetchHeights } from './valhallaHeights';

const MAX_LENGTH_ERROR = 0.15;
const MAX_VERTEX_COUNT = 2000;
const MAX_SAMPLE_COUNT = 200;

/** Closer samples turn the error of a 30 m terrain model into false grades. */
const MIN_SAMPLE_INTERVAL_M = 200;

const NO_COVERAGE_FAILURES: ProviderFailure[] = ['noRoadNearPoint', 'noRoute'];

const REQUEST_OPTIONS: RouterOptions = {
  alternatives: false,
  avoidMotorways: false,
  avoidTolls: false,
  vehicle: 'car',
  twist: 1,
};

export interface RoutingResult {
  /** The routed road, or the unchanged outline. */
  road: Road;
  /** One line for the build log. */
  summary: string;
}

/** @returns null where the router has no coverage. */
async function requestRoute(
  landmarks: readonly Landmark[],
  endpoint: ProviderEndpoint,
): Promise<RouterRoute | null> {
  try {
    const [route] = await createValhallaRouter(endpoint).route(
      landmarks.map(({ lat, lng }) => ({ lat, lng, role: 'landmark' })),
      REQUEST_OPTIONS,
    );
    return route;
  } catch (error) {
    if (
      error instanceof ProviderError &&
      NO_COVERAGE_FAILURES.includes(error.failure)
    ) {
      return null;
    }
    throw error;
  }
}

/** Evenly spaced distances from 0 to `lengthM`, both included. */
function listSampleDistancesM(lengthM: number): number[] {
  const intervalCount = Math.min(
    MAX_SAMPLE_COUNT - 1,
    Math.max(1, Math.floor(lengthM / MIN_SAMPLE_INTERVAL_M)),
  );
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => (lengthM * index) / intervalCount,
  );
}

function interpolateHeights(
  landmarks: readonly Landmark[],
  distancesM: readonly number[],
): number[] {
  const getHeightAt = scaleLinear(
    landmarks.map(({ distanceKm }) => distanceKm * 1000),
    landmarks.map(({ elevationM }) => elevationM),
  ).clamp(true);
  return distancesM.map((distanceM) => Math.round(getHeightAt(distanceM)));
}

/**
 * Replaces the outline of a road with the router's line through its landmarks.
 * @throws ProviderError when the server fails for a reason other than coverage.
 */
export async function routeRoad(
  outline: Road,
  endpoint: ProviderEndpoint,
): Promise<RoutingResult> {
  const route = await requestRoute(outline.landmarks, endpoint);
  if (!route) return { road: outline, summary: 'outline, no coverage' };

  const routedKm = route.distanceM / 1000;
  const lengths = `${routedKm.toFixed(1)} km against lengthKm ${outline.lengthKm}`;
  if (Math.abs(routedKm / outline.lengthKm - 1) > MAX_LENGTH_ERROR) {
    return { road: outline, summary: `outline, REJECTED ${lengths}` };
  }

  const line = measureLine(decodePolyline(route.polyline));
  const landmarks = outline.landmarks.map((landmark, index) => ({
    ...landmark,
    distanceKm: Math.round(line.distancesM[route.pointIndexes[index]]) / 1000,
  }));
  const sampleDistancesM = listSampleDistancesM(line.lengthM);
  const heights = await fetchHeights(
    endpoint,
    sampleDistancesM.map((distanceM) => getPositionAt(line, distanceM)),
  );
  const [vertices] = simplifySegments([line.vertices], MAX_VERTEX_COUNT);
  return {
    road: {
      ...outline,
      lengthKm: Math.round(routedKm),
      start: vertices[0],
      end: vertices[vertices.length - 1],
      lineKind: 'routed',
      polyline: encodePolyline(vertices),
      elevations: heights ?? interpolateHeights(landmarks, sampleDistancesM),
      landmarks,
    },
    summary: `routed, ${lengths}, ${heights ? 'terrain heights' : 'landmark heights (no elevation tiles)'}`,
  };
}
