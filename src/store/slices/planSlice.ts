import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Point } from 'domain/geometry/coordinate';
import {
  DEFAULT_PLAN_FORM,
  prefillRoad,
  removeRoad,
  reverseRoad,
  type PlanForm,
  type PointRole,
} from 'domain/planning/planForm';
import type { Road } from 'domain/roads/road';
import type { RoutePreferences } from 'domain/routing/routePlan';
import { dataErased } from 'store/events';

export const lastPlanLoaded = createAction<PlanForm>('plan/lastPlanLoaded');

/** Every reducer here is an edit by the user, after which the form is stored. */
export const planSlice = createSlice({
  name: 'plan',
  initialState: DEFAULT_PLAN_FORM,
  reducers: {
    preferencesChanged: (
      form,
      { payload }: PayloadAction<Partial<RoutePreferences>>,
    ) => ({ ...form, ...payload }),
    pointChosen(
      form,
      {
        payload: { role, point },
      }: PayloadAction<{ role: PointRole; point: Point }>,
    ) {
      if (role === 'via') form.via.push(point);
      else form[role] = point;
    },
    currentLocationChosen(form) {
      form.start = null;
    },
    finishRemoved(form) {
      form.finish = null;
    },
    viaRemoved(form, { payload: index }: PayloadAction<number>) {
      form.via.splice(index, 1);
    },
    viaMoved(
      form,
      {
        payload: { fromIndex, toIndex },
      }: PayloadAction<{ fromIndex: number; toIndex: number }>,
    ) {
      const [point] = form.via.splice(fromIndex, 1);
      form.via.splice(toIndex, 0, point);
    },
    roadChosen: (
      form,
      { payload }: PayloadAction<{ road: Road; isReversed: boolean }>,
    ) => prefillRoad(form, payload.road, payload.isReversed),
    roadReversed: (form, { payload: road }: PayloadAction<Road>) =>
      reverseRoad(form, road),
    roadRemoved: (form, { payload: road }: PayloadAction<Road>) =>
      removeRoad(form, road),
  },
  extraReducers: (builder) => {
    builder
      .addCase(lastPlanLoaded, (_form, { payload }) => payload)
      .addCase(dataErased, () => DEFAULT_PLAN_FORM);
  },
});

export const {
  preferencesChanged,
  pointChosen,
  currentLocationChosen,
  finishRemoved,
  viaRemoved,
  viaMoved,
  roadChosen,
  roadReversed,
  roadRemoved,
} = planSlice.actions;

export const isPlanEdit = isAnyOf(...Object.values(planSlice.actions));
