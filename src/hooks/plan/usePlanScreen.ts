import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { AppMapProps } from 'components/map/AppMap';
import {
  computeCameraBox,
  createDashedLine,
  createDirectionArrows,
  createPointMarkers,
} from 'components/map/mapOverlays';
import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { decodePolyline } from 'domain/geometry/polyline';
import type { PlanForm } from 'domain/planning/planForm';
import type { Road } from 'domain/roads/road';
import { canOpenRoad } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { selectTier } from 'store/slices/tierSlice';

import { usePointPicker, type PointPicker } from './usePointPicker';
import { useRouteGeneration, type RouteGeneration } from './useRouteGeneration';
import { useUserPosition } from './useUserPosition';

const EUROPE_BOX: BoundingBox = { south: 38, west: -10, north: 58, east: 22 };
const LONE_POINT_PADDING_M = 4000;

interface PlanScreenModel extends RouteGeneration {
  form: PlanForm;
  road: Road | null;
  map: AppMapProps;
  picker: PointPicker;
  /** The start is the current location, and the app may not read it. */
  isStartMissing: boolean;
  showUserPosition(): Promise<void>;
}

/** A camera position that overrides the view of all points, until the plan's road changes. */
interface PinnedCamera {
  box: BoundingBox;
  road: PlanForm['road'];
}

function computePointsBox(points: Coordinate[]): BoundingBox {
  if (points.length === 0) return EUROPE_BOX;
  return computeCameraBox(
    points,
    points.length === 1 ? LONE_POINT_PADDING_M : undefined,
  );
}

export function usePlanScreen(): PlanScreenModel {
  const { t } = useTranslation();
  const { roadCatalog } = useServices();
  const form = useAppSelector((state) => state.plan);
  const tier = useAppSelector(selectTier);
  const road =
    roadCatalog.getRoads().find(({ id }) => id === form.road?.id) ?? null;
  const { position, failure, requestPosition } = useUserPosition();
  const [pinnedCamera, setPinnedCamera] = useState<PinnedCamera | null>(null);
  const [cameraRevision, setCameraRevision] = useState(0);

  async function showUserPosition(): Promise<void> {
    const result = await requestPosition();
    if (result.failure)
      showToast({
        tone: 'error',
        message: t(`plan.failures.${result.failure}.title`),
      });
    if (!result.position) return;
    setPinnedCamera({
      box: computePointsBox([result.position]),
      road: form.road,
    });
    setCameraRevision(cameraRevision + 1);
  }

  const picker = usePointPicker({
    onAddressChosen: () => setPinnedCamera(null),
    onCurrentLocationChosen: showUserPosition,
  });
  const start = form.start ?? position;
  const roadLine =
    road && canOpenRoad(tier, road) ? decodePolyline(road.polyline) : [];
  const points = [start, form.finish, ...form.via, ...roadLine].filter(
    (point) => point !== null,
  );
  const cameraBox =
    pinnedCamera && pinnedCamera.road === form.road
      ? pinnedCamera.box
      : computePointsBox(points);

  function handleMapTap(coordinate: Coordinate): void {
    // The tapped point is already in view, and the user may have zoomed in to place it.
    setPinnedCamera({ box: cameraBox, road: form.road });
    void picker.handleMapTap(coordinate);
  }

  return {
    ...useRouteGeneration(road),
    form,
    road,
    picker,
    isStartMissing: form.start === null && failure === 'locationDenied',
    showUserPosition,
    map: {
      label: t('plan.map'),
      cameraBox,
      cameraRevision,
      contentKey: road?.id,
      lines: createDashedLine('road', roadLine),
      markers: [
        ...createDirectionArrows([
          form.road?.isReversed ? [...roadLine].reverse() : roadLine,
        ]),
        ...createPointMarkers({ start, finish: form.finish, via: form.via }, t),
      ],
      onPress: handleMapTap,
    },
  };
}
