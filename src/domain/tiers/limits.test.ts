import { getRemainingQuota, hasFeature, resolveSampleInterval } from './limits';

test.each([
  ['free', 'dailyGenerations', 3],
  ['pro', 'dailyGenerations', 200],
  ['free', 'savedRoutes', 10],
  ['free', 'passThroughPoints', 3],
  ['pro', 'passThroughPoints', 20],
  ['free', 'recordingSeconds', 7200],
  ['free', 'memories', 20],
])(
  'the %s tier has %s left just below %i, and none at or above it',
  (tier, quota, limit) => {
    expect(
      [limit - 1, limit, limit + 1].map((usedCount) =>
        getRemainingQuota(tier, quota, usedCount),
      ),
    ).toEqual([1, 0, 0]);
  },
);

test.each(['savedRoutes', 'recordingSeconds', 'memories'])(
  'Pro has unlimited %s',
  (quota) => {
    expect(getRemainingQuota('pro', quota, 1e9)).toBe(Infinity);
  },
);

test.each([
  'gpx',
  'samplingRate',
  'fullRoadBook',
  'fewerBumps',
  'recordsAndBreakdowns',
])('only Pro has %s', (feature) => {
  expect([hasFeature('free', feature), hasFeature('pro', feature)]).toEqual([
    false,
    true,
  ]);
});

test('a free user samples every second whatever is stored', () => {
  expect(resolveSampleInterval('free', 5)).toBe(1);
});
