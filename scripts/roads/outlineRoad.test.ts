import { decodePolyline } from 'domain/geometry/polyline';

import { buildRoadSource } from '../../test/builders/buildRoadSource';
import { buildOutlineRoad } from './outlineRoad';

describe('buildOutlineRoad', () => {
  test('has the landmarks as its only vertices', () => {
    const source = buildRoadSource();

    expect(decodePolyline(buildOutlineRoad('alps', source).polyline)).toEqual(
      source.landmarks.map(({ lat, lng }) => ({
        lat: expect.closeTo(lat, 4),
        lng: expect.closeTo(lng, 4),
      })),
    );
  });

  test('has the heights of the landmarks and no others', () => {
    expect(buildOutlineRoad('alps', buildRoadSource()).elevations).toEqual([
      1000, 1100, 1200, 1300, 1400, 1500,
    ]);
  });

  test('is open without a closure note', () => {
    expect(buildOutlineRoad('alps', buildRoadSource()).status).toBe('open');
  });

  test('is closed with a closure note', () => {
    const closureNote = 'Closed by a landslip since May 2026.';

    expect(
      buildOutlineRoad('alps', buildRoadSource({ closureNote })),
    ).toMatchObject({ status: 'closed', closureNote });
  });
});
