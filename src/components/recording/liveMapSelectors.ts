import { createSelector } from '@reduxjs/toolkit';

import { createCasedLine, createDashedLine } from 'components/map/mapOverlays';
import { decodePath } from 'domain/geometry/polyline';
import { simplifySegments } from 'domain/geometry/simplify';
import type { RecordingState } from 'store/slices/recordingSlice';
import { colors } from 'theme';

/** Enough to stay on the road at driving zoom. The map receives the line once. */
const MAX_PLANNED_VERTEX_COUNT = 3000;

export type LiveMapState = Pick<RecordingState, 'track' | 'plannedRoute'>;

const selectPlannedSegments = createSelector(
  (state: LiveMapState) => state.plannedRoute,
  (route) =>
    route ? simplifySegments(decodePath(route), MAX_PLANNED_VERTEX_COUNT) : [],
);

/** A sample changes only the tail's coordinates, so the map rebuilds no other line. */
export const selectLiveLines = createSelector(
  [selectPlannedSegments, (state: LiveMapState) => state.track],
  (plannedSegments, { history, tail }) => [
    ...plannedSegments.flatMap((segment, index) =>
      createDashedLine(`planned-${index}`, segment, colors.textSecondary),
    ),
    ...history.flatMap((segment, index) =>
      createCasedLine(`driven-${index}`, segment),
    ),
    ...createCasedLine('tail', tail),
  ],
);
