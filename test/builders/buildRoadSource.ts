import { offsetCoordinate } from 'domain/geometry/geodesy';

/** A 10 km road that runs north and climbs 100 m between each of its six landmarks. */
export function buildRoadSource(overrides = {}) {
  return {
    id: 'test-pass',
    name: 'Test Pass',
    region: 'Testshire',
    lengthKm: 10,
    tags: ['hairpins', 'steep'],
    freeInPack: true,
    cyclistBusy: false,
    description: 'A steady climb.',
    landmarks: [0, 2, 4, 6, 8, 10].map((distanceKm, index) => ({
      name: `Landmark ${index}`,
      ...offsetCoordinate({ lat: 46, lng: 10 }, 0, distanceKm * 1000),
      elevationM: 1000 + index * 100,
      distanceKm,
      checkedAgainst: 'none',
    })),
    ...overrides,
  };
}

export function buildPackSource(overrides = {}) {
  return {
    id: 'test-pack',
    name: 'Test Pack',
    order: 1,
    roads: [buildRoadSource()],
    ...overrides,
  };
}
