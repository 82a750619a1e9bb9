import { z } from 'zod';

import { coordinateSchema } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';

import {
  readPackSources,
  SOURCE_DIRECTORY,
} from '../../scripts/roads/packSource';
import viewpoints from './viewpoints.json';

const MIN_SEPARATION_M = 300;
const ROAD_VICINITY_M = 30_000;

const REGION_BOUNDS = {
  'the Isle of Man': { south: 54.04, west: -4.83, north: 54.42, east: -4.3 },
  Andorra: { south: 42.43, west: 1.41, north: 42.66, east: 1.79 },
  'Prince Edward Island': {
    south: 45.94,
    west: -64.42,
    north: 47.07,
    east: -61.96,
  },
};

describe('bundled viewpoints', () => {
  it('number at least 120', () => {
    expect(viewpoints.length).toBeGreaterThanOrEqual(120);
  });

  it('each consist of a valid position and a name', () => {
    const schema = z.array(
      coordinateSchema.extend({ name: z.string().trim().min(1) }),
    );

    expect(schema.parse(viewpoints)).toEqual(viewpoints);
  });

  it('have unique names', () => {
    const names = viewpoints.map(({ name }) => name);

    expect(names).toEqual([...new Set(names)]);
  });

  it('never list one position under two names', () => {
    const duplicatePairs = viewpoints.flatMap((first, index) =>
      viewpoints
        .slice(index + 1)
        .filter((second) => measureDistanceM(first, second) < MIN_SEPARATION_M)
        .map((second) => [first.name, second.name]),
    );

    expect(duplicatePairs).toEqual([]);
  });

  it.each(readPackSources(SOURCE_DIRECTORY))(
    'include several near the roads of $name',
    ({ roads }) => {
      const landmarks = roads.flatMap((road) => road.landmarks);

      const nearbyViewpoints = viewpoints.filter((viewpoint) =>
        landmarks.some(
          (landmark) => measureDistanceM(viewpoint, landmark) < ROAD_VICINITY_M,
        ),
      );

      expect(nearbyViewpoints.length).toBeGreaterThanOrEqual(8);
    },
  );

  it.each(Object.entries(REGION_BOUNDS))(
    'include several in %s',
    (_region, { south, west, north, east }) => {
      const containedViewpoints = viewpoints.filter(
        ({ lat, lng }) =>
          lat > south && lat < north && lng > west && lng < east,
      );

      expect(containedViewpoints.length).toBeGreaterThanOrEqual(4);
    },
  );
});
