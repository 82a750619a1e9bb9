import { computeHeightProfile } from './heightProfile';

const landmarks = [
  { name: 'Valley', elevationM: 100, distanceKm: 0 },
  { name: 'Summit', elevationM: 600, distanceKm: 10 },
  { name: 'Lake', elevationM: 200, distanceKm: 14 },
];
const outline = {
  lineKind: 'outline',
  lengthKm: 14,
  landmarks,
  elevations: [100, 600, 200],
};

test('the highest point has its distance along the road', () => {
  expect(computeHeightProfile(outline).highest).toEqual({
    distanceKm: 10,
    elevationM: 600,
  });
});

test('the steepest section of an outline lies between two landmarks and may be a descent', () => {
  expect(computeHeightProfile(outline).steepest).toEqual({
    startKm: 10,
    endKm: 14,
    gradePercent: 10,
    between: landmarks.slice(1),
  });
});

test('one wrong height on a routed line is averaged over half a kilometre', () => {
  const routed = {
    lineKind: 'routed',
    lengthKm: 1,
    landmarks,
    elevations: [0, 0, 25, 0, 0],
  };
  expect(computeHeightProfile(routed).steepest.gradePercent).toBe(5);
});
