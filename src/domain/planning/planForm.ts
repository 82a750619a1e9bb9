import { z } from 'zod';

import {
  pointSchema,
  type Coordinate,
  type Point,
} from 'domain/geometry/coordinate';
import type { Landmark, Road } from 'domain/roads/road';
import {
  routePreferencesSchema,
  type RoutePlan,
} from 'domain/routing/routePlan';
import {
  canOpenRoad,
  hasFeature,
  TIER_LIMITS,
  type Limit,
  type Tier,
} from 'domain/tiers/limits';

export const planFormSchema = routePreferencesSchema.extend({
  /** Null for the current location. */
  start: pointSchema.nullable(),
  /** Null for a loop. */
  finish: pointSchema.nullable(),
  via: z.array(pointSchema),
  /** The Road Book road that the route follows. */
  road: z.object({ id: z.string(), isReversed: z.boolean() }).nullable(),
});

export type PlanForm = z.infer<typeof planFormSchema>;

export type PointRole = 'start' | 'via' | 'finish';

export const DEFAULT_PLAN_FORM: PlanForm = {
  start: null,
  finish: null,
  via: [],
  road: null,
  targetKm: 60,
  twist: 4,
  scenic: false,
  avoidMotorways: true,
  avoidTolls: false,
  fewerBumps: false,
  vehicle: 'car',
  direction: null,
};

export function orderLandmarks(road: Road, isReversed: boolean): Landmark[] {
  return isReversed ? [...road.landmarks].reverse() : road.landmarks;
}

function toPoint({ lat, lng, name }: Landmark): Point {
  return { lat, lng, label: name };
}

/** The form for driving `road` from end to end. The avoid options go off, because they could exclude the road itself. */
export function prefillRoad(
  form: PlanForm,
  road: Road,
  isReversed: boolean,
): PlanForm {
  const landmarks = orderLandmarks(road, isReversed);
  return {
    ...form,
    start: toPoint(landmarks[0]),
    finish: toPoint(landmarks[landmarks.length - 1]),
    via: [],
    road: { id: road.id, isReversed },
    targetKm: road.lengthKm,
    direction: null,
    avoidMotorways: false,
    avoidTolls: false,
  };
}

/** Drives `road` the other way. A start or finish at an end of the road moves to the other end; the user's own points stay. */
export function reverseRoad(form: PlanForm, road: Road): PlanForm {
  const isReversed = form.road?.isReversed ?? false;
  const current = prefillRoad(form, road, isReversed);
  const reversed = prefillRoad(form, road, !isReversed);
  return {
    ...form,
    road: reversed.road,
    start:
      form.start?.label === current.start?.label ? reversed.start : form.start,
    finish:
      form.finish?.label === current.finish?.label
        ? reversed.finish
        : form.finish,
  };
}

/** A form filled in under Pro can exceed the free limits after a downgrade. */
export function findExceededLimit(
  form: PlanForm,
  road: Road | null,
  tier: Tier,
): Limit | null {
  if (form.via.length > TIER_LIMITS[tier].passThroughPoints)
    return 'passThroughPoints';
  if (road && !canOpenRoad(tier, road)) return 'fullRoadBook';
  return null;
}

export function createRoutePlan(
  { road: roadSelection, ...form }: PlanForm,
  { start, road, tier }: { start: Coordinate; road: Road | null; tier: Tier },
): RoutePlan {
  return {
    ...form,
    start,
    fewerBumps: form.fewerBumps && hasFeature(tier, 'fewerBumps'),
    roadLandmarks: road
      ? orderLandmarks(road, roadSelection?.isReversed ?? false)
      : [],
  };
}
