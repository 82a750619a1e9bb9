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
  road: z
    .object({
      id: z.string(),
      isReversed: z.boolean(),
      /** The user's own avoid options, which return when the road is removed. */
      suspendedOptions: routePreferencesSchema.pick({
        avoidMotorways: true,
        avoidTolls: true,
      }),
    })
    .nullable(),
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
  const { avoidMotorways, avoidTolls } = form.road?.suspendedOptions ?? form;
  return {
    ...form,
    start: toPoint(landmarks[0]),
    finish: toPoint(landmarks[landmarks.length - 1]),
    via: [],
    road: {
      id: road.id,
      isReversed,
      suspendedOptions: { avoidMotorways, avoidTolls },
    },
    targetKm: road.lengthKm,
    direction: null,
    avoidMotorways: false,
    avoidTolls: false,
  };
}

function isRoadEnd(point: Point | null, { landmarks }: Road): boolean {
  return [landmarks[0], landmarks[landmarks.length - 1]].some(
    ({ lat, lng }) => point?.lat === lat && point.lng === lng,
  );
}

/** Drives `road` the other way. A start or finish at an end of the road moves to the other end; the user's own points stay. */
export function reverseRoad(form: PlanForm, road: Road): PlanForm {
  const reversed = prefillRoad(form, road, !form.road?.isReversed);
  return {
    ...form,
    road: reversed.road,
    start: isRoadEnd(form.start, road) ? reversed.start : form.start,
    finish: isRoadEnd(form.finish, road) ? reversed.finish : form.finish,
  };
}

/** Removes what `prefillRoad` filled in, and keeps what the user has changed since. */
export function removeRoad(form: PlanForm, road: Road): PlanForm {
  return {
    ...form,
    ...form.road?.suspendedOptions,
    road: null,
    start: isRoadEnd(form.start, road) ? null : form.start,
    finish: isRoadEnd(form.finish, road) ? null : form.finish,
    targetKm:
      form.targetKm === road.lengthKm
        ? DEFAULT_PLAN_FORM.targetKm
        : form.targetKm,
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
