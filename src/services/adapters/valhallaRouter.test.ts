import { decodePolyline, encodePolyline } from 'domain/geometry/polyline';

import { startLoopbackServer } from '../../../test/startLoopbackServer';
import { createValhallaRouter } from './valhallaRouter';

const A = { lat: 46.5, lng: 10.4 };
const B = { lat: 46.51, lng: 10.42 };
const C = { lat: 46.53, lng: 10.45 };
const OPTIONS = {
  alternatives: false,
  avoidMotorways: false,
  avoidTolls: false,
  vehicle: 'motorcycle',
  twist: 5,
};

const toStops = (positions) =>
  positions.map((position) => ({ ...position, role: 'stop' }));

function buildTrip(legs, precision = 6) {
  return {
    legs: legs.map((leg) => ({ shape: encodePolyline(leg, precision) })),
    summary: { length: 12.345, time: 900.4 },
  };
}

async function requestRoutes(response, points = toStops([A, C]), options = {}) {
  const { baseUrl, requests } = await startLoopbackServer(() => response);
  const routes = await createValhallaRouter({ baseUrl }).route(points, {
    ...OPTIONS,
    ...options,
  });
  return { routes, url: requests[0].url, query: JSON.parse(requests[0].body) };
}

const DIRECT_RESPONSE = { body: { trip: buildTrip([[A, C]]) } };

describe('the response', () => {
  it('joins legs of precision 6 into one line of precision 5, in metres and seconds', async () => {
    const { routes } = await requestRoutes(
      {
        body: {
          trip: buildTrip([
            [A, B],
            [B, C],
          ]),
        },
      },
      toStops([A, B, C]),
    );
    expect(routes).toEqual([
      {
        polyline: encodePolyline([A, B, C]),
        pointIndexes: [0, 1, 2],
        distanceM: 12_345,
        durationS: 900,
      },
    ]);
  });

  it('lists the alternatives after the first choice', async () => {
    const body = {
      ...DIRECT_RESPONSE.body,
      alternates: [{ trip: buildTrip([[A, B, C]]) }],
    };
    const { routes } = await requestRoutes({ body });
    expect(routes.map(({ polyline }) => decodePolyline(polyline))).toEqual([
      [A, C],
      [A, B, C],
    ]);
  });

  it('is no route when a leg starts away from the end of the one before', async () => {
    const body = {
      trip: buildTrip([
        [A, B],
        [C, A],
      ]),
    };
    await expect(
      requestRoutes({ body }, toStops([A, B, A])),
    ).rejects.toMatchObject({ failure: 'noRoute' });
  });
});

describe('the request', () => {
  it('asks a motorcycle route for curvature and both exclusions', async () => {
    const { url, query } = await requestRoutes(DIRECT_RESPONSE, undefined, {
      avoidMotorways: true,
      avoidTolls: true,
    });
    expect(url).toBe('/route');
    expect(query).toMatchObject({
      costing: 'motorcycle',
      costing_options: {
        motorcycle: {
          use_curvature: 1,
          exclude_highways: true,
          exclude_tolls: true,
          exclude_ferries: true,
        },
      },
    });
  });

  it('uses auto costing for a car', async () => {
    const { query } = await requestRoutes(DIRECT_RESPONSE, undefined, {
      vehicle: 'car',
    });
    expect(query).toMatchObject({
      costing: 'auto',
      costing_options: { auto: { exclude_highways: false } },
    });
  });

  it('keeps a waypoint off motorways and avoided toll roads, and a stop near its position', async () => {
    const points = [
      { ...A, role: 'waypoint' },
      { ...C, role: 'stop' },
    ];
    const { query } = await requestRoutes(DIRECT_RESPONSE, points, {
      avoidTolls: true,
    });
    expect(query.locations).toMatchObject([
      {
        lat: A.lat,
        lon: A.lng,
        search_filter: { max_road_class: 'trunk', exclude_toll: true },
      },
      { search_cutoff: 2000, search_filter: { exclude_ferry: true } },
    ]);
  });

  it('rounds a heading to whole degrees below 360', async () => {
    const points = [
      { ...A, role: 'trace', heading: 359.7 },
      { ...C, role: 'stop' },
    ];
    expect(
      (await requestRoutes(DIRECT_RESPONSE, points)).query.locations[0].heading,
    ).toBe(0);
  });
});

describe('failures', () => {
  const buildError = (code) => ({
    status: 400,
    body: { error_code: code, error: 'Rejected' },
  });

  it.each([
    ['no road near a point', buildError(171), 'noRoadNearPoint'],
    ['unconnected regions', buildError(170), 'noRoute'],
    ['no path', buildError(442), 'noRoute'],
    ['a route over the distance limit', buildError(154), 'tooLong'],
    ['too many locations', buildError(150), 'refused'],
    ['status 429', { status: 429, body: 'Too Many Requests' }, 'rateLimited'],
    ['status 503', { status: 503, body: '' }, 'rateLimited'],
    [
      'a proxy error page',
      { status: 400, body: '<html>Bad Request</html>' },
      'refused',
    ],
    ['status 500', { status: 500, body: '' }, 'refused'],
    ['a captive portal', { body: '<html>Sign in</html>' }, 'invalidResponse'],
    ['a missing trip', { body: {} }, 'invalidResponse'],
    [
      'too many legs',
      {
        body: {
          trip: buildTrip([
            [A, B],
            [B, C],
          ]),
        },
      },
      'invalidResponse',
    ],
    [
      'a precision that gives latitude 465',
      { body: { trip: buildTrip([[A, C]], 7) } },
      'invalidResponse',
    ],
  ])('maps %s to its failure', async (_description, response, failure) => {
    await expect(requestRoutes(response)).rejects.toMatchObject({ failure });
  });

  it('times out when the server never answers', async () => {
    const { baseUrl } = await startLoopbackServer(() => undefined);
    const router = createValhallaRouter({ baseUrl, timeoutMs: 50 });
    await expect(router.route(toStops([A, C]), OPTIONS)).rejects.toMatchObject({
      failure: 'timeout',
    });
  });
});
