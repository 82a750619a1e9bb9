import { measureDistanceM, offsetCoordinate } from 'domain/geometry/geodesy';
import { resampleLine } from 'domain/geometry/line';
import { measureSegments } from 'domain/geometry/lineMeasure';
import { decodePath, encodePolyline } from 'domain/geometry/polyline';
import { ProviderError } from 'domain/routing/providerError';

import { buildRoute } from '../../../test/builders/buildRoute';
import { getRemainingLegs, planLegs } from './legs';
import { refineLeg } from './refineLeg';

const START = { lat: 46, lng: 10 };
const LINE = resampleLine([START, offsetCoordinate(START, 0, 28_010)], 100);
const STOP_COUNT = 9;

/** The vertices of a straight back road that no geometry gives away; a faster road runs beside it. */
const BACK_ROAD = LINE.slice(116, 128);

function isOnBackRoad(position) {
  return position.lat > BACK_ROAD[2].lat && position.lat < BACK_ROAD[9].lat;
}

async function requestFastestRoute(points) {
  const line = points.some(isOnBackRoad)
    ? LINE
    : LINE.map((vertex) =>
        BACK_ROAD.includes(vertex) ? offsetCoordinate(vertex, 90, 150) : vertex,
      );
  return [{ polyline: encodePolyline(line) }];
}

function setUpLeg(routeFields, request = requestFastestRoute) {
  const route = buildRoute({ segments: [LINE], ...routeFields });
  const legs = planLegs(route, STOP_COUNT);
  const requestRoutes = jest.fn(request);
  return {
    legs,
    plannedPositions: legs[0].stops.map(({ position }) => position),
    requestRoutes,
    context: { route, line: measureSegments(decodePath(route)), requestRoutes },
  };
}

test('moves a waypoint onto a road that the fastest route skips', async () => {
  const { legs, plannedPositions, context } = setUpLeg();

  const positions = await refineLeg(legs[0], context);

  expect(plannedPositions.filter(isOnBackRoad)).toHaveLength(0);
  expect(positions.filter(isOnBackRoad)).toHaveLength(1);
});

test('keeps the start, the pass-through points and the destination, and adds no stop', async () => {
  const { legs, plannedPositions, context } = setUpLeg({ via: [LINE[30]] });

  const positions = await refineLeg(legs[0], context);

  expect(positions[0]).toEqual(plannedPositions[0]);
  expect(
    positions.filter((position) => measureDistanceM(position, LINE[30]) < 2),
  ).toHaveLength(1);
  expect(positions.at(-1)).toEqual(plannedPositions.at(-1));
  expect(positions.length).toBeLessThanOrEqual(STOP_COUNT);
});

test('the rest of a leg has no stop behind the driver', async () => {
  const { legs, context } = setUpLeg();

  const positions = await refineLeg(getRemainingLegs(legs, 8000)[0], context);

  expect(positions[0].lat).toBeGreaterThan(LINE[80].lat);
  expect(positions.filter(isOnBackRoad)).toHaveLength(1);
});

test('asks for a car route with the avoid options', async () => {
  const { legs, context, requestRoutes } = setUpLeg({ avoidTolls: true });

  await refineLeg(legs[0], context);

  expect(requestRoutes.mock.calls[0][1]).toMatchObject({
    vehicle: 'car',
    avoidMotorways: false,
    avoidTolls: true,
  });
});

test('one request is enough when nothing is skipped', async () => {
  const { legs, context, requestRoutes } = setUpLeg({}, async () => [
    { polyline: encodePolyline(LINE) },
  ]);

  await refineLeg(legs[0], context);

  expect(requestRoutes).toHaveBeenCalledTimes(1);
});

test('keeps the planned stops when five requests bring no improvement', async () => {
  const { legs, plannedPositions, context, requestRoutes } = setUpLeg({}, () =>
    requestFastestRoute([]),
  );

  expect(await refineLeg(legs[0], context)).toEqual(plannedPositions);
  expect(requestRoutes).toHaveBeenCalledTimes(5);
});

test('keeps the planned stops when the router fails', async () => {
  const { legs, plannedPositions, context } = setUpLeg({}, () =>
    Promise.reject(new ProviderError('offline', 'Cannot connect')),
  );

  expect(await refineLeg(legs[0], context)).toEqual(plannedPositions);
});

test('keeps the planned stops when the signal aborts a request', async () => {
  const controller = new AbortController();
  const { legs, plannedPositions, context } = setUpLeg({}, async () => {
    controller.abort();
    throw new Error('fetch failed');
  });

  expect(
    await refineLeg(legs[0], { ...context, signal: controller.signal }),
  ).toEqual(plannedPositions);
});

test.each(['gpx', 'link', 'drive'])(
  'a route with source %s is never sent to the router',
  async (source) => {
    const { legs, context, requestRoutes } = setUpLeg({ source });

    await refineLeg(legs[0], context);

    expect(requestRoutes).not.toHaveBeenCalled();
  },
);
