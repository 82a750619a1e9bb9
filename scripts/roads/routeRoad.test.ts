import { measureLineLengthM } from 'domain/geometry/line';
import { decodePolyline, encodePolyline } from 'domain/geometry/polyline';

import { buildRoadSource } from '../../test/builders/buildRoadSource';
import { startLoopbackServer } from '../../test/startLoopbackServer';
import { buildOutlineRoad } from './outlineRoad';
import { routeRoad } from './routeRoad';

const buildOutline = (overrides) =>
  buildOutlineRoad('alps', buildRoadSource(overrides));

/** Each leg bends east at its middle, which makes a 2 km leg 2.02 km long. */
function buildTrip(locations) {
  const positions = locations.map(({ lat, lon }) => ({ lat, lng: lon }));
  const legs = positions.slice(1).map((end, index) => {
    const start = positions[index];
    return [
      start,
      { lat: (start.lat + end.lat) / 2, lng: start.lng + 0.002 },
      end,
    ];
  });
  return {
    legs: legs.map((leg) => ({ shape: encodePolyline(leg, 6) })),
    summary: { length: measureLineLengthM(legs.flat()) / 1000, time: 600 },
  };
}

function startValhalla(getHeight = () => 0) {
  return startLoopbackServer(({ url, body }) => {
    const { locations, shape } = JSON.parse(body);
    return {
      body:
        url === '/route'
          ? { trip: buildTrip(locations) }
          : { height: shape.map(getHeight) },
    };
  });
}

const startFailingValhalla = (errorCode) =>
  startLoopbackServer(() => ({
    status: 400,
    body: { error_code: errorCode, error: 'Failed' },
  }));

describe('routeRoad', () => {
  test('replaces the outline with the routed line at precision 5', async () => {
    const { road } = await routeRoad(buildOutline(), await startValhalla());

    expect(road.lineKind).toBe('routed');
    expect(decodePolyline(road.polyline)[1]).toEqual({
      lat: 46.00899,
      lng: 10.002,
    });
  });

  test('measures the distances of the landmarks along the routed line', async () => {
    const { road } = await routeRoad(buildOutline(), await startValhalla());

    expect(
      road.landmarks.map(({ distanceKm }) => distanceKm.toFixed(1)),
    ).toEqual(['0.0', '2.0', '4.0', '6.1', '8.1', '10.1']);
  });

  test('samples terrain heights at even intervals from start to end', async () => {
    const metersPerDegree = 111_195;
    const server = await startValhalla(({ lat }) =>
      Math.round(((lat - 46) * metersPerDegree) / 10),
    );

    const { road } = await routeRoad(buildOutline(), server);

    expect(road.elevations).toEqual(
      Array.from({ length: 51 }, (_, index) => index * 20),
    );
  });

  test('interpolates the heights of the landmarks when an elevation tile is missing', async () => {
    const server = await startValhalla(({ lat }) => (lat < 46.05 ? 5 : null));

    const { road, summary } = await routeRoad(buildOutline(), server);

    expect(road.elevations).toEqual(
      Array.from({ length: 51 }, (_, index) => 1000 + index * 10),
    );
    expect(summary).toContain('no elevation tiles');
  });

  test.each([8.8, 11.9])(
    'accepts a 10.1 km line for a road of %d km',
    async (lengthKm) => {
      const { road } = await routeRoad(
        buildOutline({ lengthKm }),
        await startValhalla(),
      );

      expect(road).toMatchObject({ lineKind: 'routed', lengthKm: 10 });
    },
  );

  test.each([8.7, 12])(
    'rejects a 10.1 km line for a road of %d km',
    async (lengthKm) => {
      const outline = buildOutline({ lengthKm });

      expect(await routeRoad(outline, await startValhalla())).toEqual({
        road: outline,
        summary: `outline, REJECTED 10.1 km against lengthKm ${lengthKm}`,
      });
    },
  );

  test.each([170, 171, 442])(
    'keeps the outline after coverage error %d',
    async (errorCode) => {
      const outline = buildOutline();

      expect(
        await routeRoad(outline, await startFailingValhalla(errorCode)),
      ).toEqual({
        road: outline,
        summary: 'outline, no coverage',
      });
    },
  );

  test('fails on any other error of the router', async () => {
    await expect(
      routeRoad(buildOutline(), await startFailingValhalla(150)),
    ).rejects.toThrow('Valhalla error 150');
  });
});
