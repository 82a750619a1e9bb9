import { measureDistanceM } from 'domain/geometry/geodesy';
import type { Route } from 'domain/routes/route';
import type { RouteOption } from 'domain/routing/generationResult';
import type { RoutePlan } from 'domain/routing/routePlan';

type RouteIdentity = Pick<Route, 'id' | 'name' | 'createdAt' | 'roadId'>;

export function createGeneratedRoute(
  plan: RoutePlan,
  option: RouteOption,
  identity: RouteIdentity,
): Route {
  const {
    start,
    finish,
    via,
    targetKm,
    twist,
    scenic,
    avoidMotorways,
    avoidTolls,
    fewerBumps,
    roadLandmarks,
  } = plan;
  const { polyline, distanceM, durationS, bumps, viewpointNames } = option;
  const startsOnRoad =
    roadLandmarks.length > 0 && measureDistanceM(start, roadLandmarks[0]) === 0;
  const endsAtStart = finish === null || measureDistanceM(start, finish) === 0;
  return {
    ...identity,
    source: identity.roadId ? 'road' : 'generated',
    start,
    finish: endsAtStart ? null : finish,
    isStartPrivate: !startsOnRoad,
    via,
    targetKm,
    twist,
    scenic,
    avoidMotorways,
    avoidTolls,
    fewerBumps,
    polyline,
    gapIndexes: [],
    distanceM,
    durationS,
    bumps,
    viewpointNames,
  };
}
