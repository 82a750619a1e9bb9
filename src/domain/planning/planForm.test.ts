import {
  createRoutePlan,
  DEFAULT_PLAN_FORM,
  findExceededLimit,
  prefillRoad,
  removeRoad,
  reverseRoad,
} from './planForm';

const landmarks = ['Valley', 'Summit', 'Lake'].map((name, index) => ({
  name,
  lat: 46 + index / 20,
  lng: 10,
}));
const road = { id: 'pass', lengthKm: 14, freeInPack: true, landmarks };
const form = prefillRoad(DEFAULT_PLAN_FORM, road, false);

test('a road under 20 km keeps its own length as the target', () => {
  expect(form.targetKm).toBe(14);
});

test('a road switches avoid tolls off, because it may be a toll road', () => {
  expect(
    prefillRoad({ ...DEFAULT_PLAN_FORM, avoidTolls: true }, road, false)
      .avoidTolls,
  ).toBe(false);
});

test('landmarks guide the router without using pass-through slots', () => {
  expect(
    createRoutePlan(form, { start: form.start, road, tier: 'free' }),
  ).toMatchObject({ via: [], roadLandmarks: landmarks });
});

test('reversing swaps the ends of the road', () => {
  expect(reverseRoad(form, road)).toMatchObject({
    start: { label: 'Lake' },
    finish: { label: 'Valley' },
  });
});

test('reversing keeps a start that the user chose', () => {
  const home = { lat: 45, lng: 9 };
  expect(reverseRoad({ ...form, start: home }, road).start).toBe(home);
});

test('removing a road restores the form from before it', () => {
  const earlierForm = { ...DEFAULT_PLAN_FORM, avoidTolls: true };
  expect(removeRoad(prefillRoad(earlierForm, road, false), road)).toEqual(
    earlierForm,
  );
});

test('removing a road keeps a start that the user chose', () => {
  const home = { lat: 45, lng: 9 };
  expect(removeRoad({ ...form, start: home }, road).start).toBe(home);
});

test.each([
  ['free', 2, null],
  ['free', 3, null],
  ['free', 4, 'passThroughPoints'],
  ['pro', 19, null],
  ['pro', 20, null],
  ['pro', 21, 'passThroughPoints'],
])(
  'a %s plan with %i pass-through points exceeds %s',
  (tier, pointCount, expectedLimit) => {
    expect(
      findExceededLimit(
        { ...form, via: Array(pointCount).fill(landmarks[0]) },
        null,
        tier,
      ),
    ).toBe(expectedLimit);
  },
);
