import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { AppMapProps, MapMarker } from 'components/map/AppMap';
import { createLandmarkMarkers } from 'components/map/createLandmarkMarkers';
import {
  computeCameraBox,
  createCasedLine,
  createDashedLine,
  createPointMarkers,
} from 'components/map/mapOverlays';
import { decodePolyline } from 'domain/geometry/polyline';
import { orderLandmarks } from 'domain/planning/planForm';
import {
  computeHeightProfile,
  type HeightProfile,
} from 'domain/roads/heightProfile';
import type { Landmark, Road } from 'domain/roads/road';
import {
  createRoadLocator,
  type RoadPosition,
} from 'domain/roads/roadPosition';

import { useAppDispatch } from 'hooks/common/useAppStore';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import { useSheets } from 'hooks/common/useSheets';
import { roadChosen } from 'store/slices/planSlice';

interface RoadDetailModel {
  map: AppMapProps;
  profile: HeightProfile;
  cursor: RoadPosition | null;
  /** In the chosen driving direction. */
  landmarks: Landmark[];
  moveCursor(distanceKm: number): void;
  reverseDirection(): void;
  planRoute(): Promise<void>;
}

/** The share of the window in which the map shows the road. */
const ROAD_VIEW_FRACTIONS = { width: 0.7, height: 0.22 };

export function useRoadDetail(road: Road): RoadDetailModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useSheets();
  const { openMenuScreen } = useMenuNavigation();
  const { width, height } = useWindowDimensions();
  const [cursorKm, setCursorKm] = useState<number | null>(null);
  const [isReversed, setIsReversed] = useState(false);

  const profile = computeHeightProfile(road);
  const locatePosition = createRoadLocator(road, profile);
  const cursor = cursorKm === null ? null : locatePosition(cursorKm);
  const line = decodePolyline(road.polyline);
  const ends = isReversed
    ? { start: road.end, finish: road.start }
    : { start: road.start, finish: road.end };
  const landmarkMarkers = createLandmarkMarkers(road.landmarks, {
    width: width * ROAD_VIEW_FRACTIONS.width,
    height: height * ROAD_VIEW_FRACTIONS.height,
  });
  const cursorMarkers: MapMarker[] = cursor
    ? [{ id: 'cursor', kind: 'position', coordinate: cursor.coordinate }]
    : [];

  async function planRoute(): Promise<void> {
    const isConfirmed =
      road.status === 'open' ||
      (await confirmAction({
        title: t('roadBook.closedTitle'),
        message: t('roadBook.closedWarning'),
        confirmLabel: t('roadBook.planAnyway'),
      }));
    if (!isConfirmed) return;
    dispatch(roadChosen({ road, isReversed }));
    openMenuScreen('Plan');
  }

  return {
    map: {
      label: t('roadBook.map', { name: road.name }),
      cameraBox: computeCameraBox(line),
      lines: (road.lineKind === 'outline' ? createDashedLine : createCasedLine)(
        'road',
        line,
      ),
      markers: [
        ...landmarkMarkers,
        ...createPointMarkers(ends, t),
        ...cursorMarkers,
      ],
    },
    profile,
    cursor,
    landmarks: orderLandmarks(road, isReversed),
    moveCursor: setCursorKm,
    reverseDirection: () => setIsReversed(!isReversed),
    planRoute,
  };
}
