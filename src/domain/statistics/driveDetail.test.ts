import { decodePath } from 'domain/geometry/polyline';

import {
  buildFinishedDrive,
  buildStraightTrack,
} from '../../../test/builders/buildFinishedDrive';
import { buildDriveTrack, createRouteFromDrive } from './driveDetail';

const PAUSED_TRACK = buildStraightTrack(40).map((point, index) => ({
  ...point,
  segmentIndex: index < 20 ? 0 : 1,
}));

it('draws no line across a pause', () => {
  expect(buildDriveTrack(PAUSED_TRACK, 760).segments).toHaveLength(2);
});

it('creates a route with the figures and gaps of the drive, and a private start', () => {
  const route = createRouteFromDrive(
    buildFinishedDrive(),
    buildDriveTrack(PAUSED_TRACK, 760),
    {
      id: 'route-1',
      createdAt: '2026-10-01T08:00:00.000Z',
    },
  );

  expect(route).toMatchObject({
    name: 'Sunday morning loop',
    distanceM: 62_000,
    durationS: 5040,
    isStartPrivate: true,
  });
  expect(decodePath(route)).toHaveLength(2);
});
