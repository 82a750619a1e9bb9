/** A 40 km motorcycle loop with every option off. */
export function buildRoutePlan(overrides = {}) {
  return {
    start: { lat: 52, lng: 20 },
    finish: null,
    via: [],
    roadLandmarks: [],
    targetKm: 40,
    twist: 3,
    vehicle: 'motorcycle',
    direction: null,
    scenic: false,
    avoidMotorways: false,
    avoidTolls: false,
    fewerBumps: false,
    ...overrides,
  };
}
