import * as fc from 'fast-check';

import { buildStraightTrack } from '../../../test/builders/buildFinishedDrive';
import { buildDriveProfile, MAX_PROFILE_INTERVAL_COUNT } from './driveProfile';

it('spans the whole drive in a bounded number of increasing distances', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 2000 }), (pointCount) => {
      const distanceM = (pointCount - 1) * 20;

      const distancesM = buildDriveProfile(
        buildStraightTrack(pointCount),
        distanceM,
      ).map((sample) => sample.distanceM);

      expect(distancesM.length).toBeLessThanOrEqual(
        MAX_PROFILE_INTERVAL_COUNT + 1,
      );
      expect(distancesM[0]).toBe(0);
      expect(distancesM.at(-1)).toBeCloseTo(distanceM, 2);
      expect(
        distancesM.every(
          (value, index) => index === 0 || value > distancesM[index - 1],
        ),
      ).toBe(true);
    }),
  );
});

it('adds no distance across a pause', () => {
  const track = buildStraightTrack(100);
  const points = [
    ...track.slice(0, 10),
    ...track.slice(90).map((point) => ({ ...point, segmentIndex: 1 })),
  ];

  expect(buildDriveProfile(points, 360).at(-1)?.distanceM).toBeCloseTo(360, 2);
});

it('leaves a stop out of the mean speed', () => {
  const [first, second, third] = buildStraightTrack(3);
  const stop = Array(50).fill({ ...second, speedMs: 0 });

  const profile = buildDriveProfile([first, second, ...stop, third], 40);

  expect(profile.map(({ speedMs }) => speedMs)).toEqual([20, 20, 20]);
});

it('is empty for a drive without points', () => {
  expect(buildDriveProfile([], 0)).toEqual([]);
});
