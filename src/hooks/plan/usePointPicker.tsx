import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import {
  PointPickerSheet,
  type PointChoice,
} from 'components/plan/PointPickerSheet';
import { splitPointLabel } from 'components/plan/splitPointLabel';
import type { Coordinate, Point } from 'domain/geometry/coordinate';
import type { PointRole } from 'domain/planning/planForm';
import { getRemainingQuota } from 'domain/tiers/limits';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useSheets } from 'hooks/common/useSheets';
import { useProGate } from 'hooks/pro/useProGate';
import { currentLocationChosen, pointChosen } from 'store/slices/planSlice';

export interface PointPicker {
  /** The point that the next tap on the map sets. */
  mapTapRole: PointRole | null;
  /** Without a role, the user chooses one after finding the place. */
  openPicker(role: PointRole | null): Promise<void>;
  handleMapTap(coordinate: Coordinate): Promise<void>;
  cancelMapTap(): void;
}

interface Callbacks {
  onAddressChosen(): void;
  onCurrentLocationChosen(): void;
}

export function usePointPicker({
  onAddressChosen,
  onCurrentLocationChosen,
}: Callbacks): PointPicker {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSheet, chooseOption } = useSheets();
  const { tier, showProPrompt } = useProGate();
  const viaCount = useAppSelector((state) => state.plan.via.length);
  const [mapTapRole, setMapTapRole] = useState<PointRole | null>(null);

  /** Tells the user when `role` would exceed the pass-through limit. */
  function checkLimit(role: PointRole | null): boolean {
    if (
      role !== 'via' ||
      getRemainingQuota(tier, 'passThroughPoints', viaCount) > 0
    )
      return true;
    if (tier === 'free') void showProPrompt('passThroughPoints');
    else
      showToast({
        tone: 'primary',
        message: t('plan.viaLimitReached', { limit: viaCount }),
      });
    return false;
  }

  function chooseRole({ label }: Point): Promise<PointRole | null> {
    return chooseOption<PointRole>({
      title: label ? splitPointLabel(label).name : t('plan.mapPoint'),
      options: [
        {
          value: 'start',
          title: t('plan.picker.roles.start'),
          icon: 'play',
          tone: 'success',
        },
        { value: 'via', title: t('plan.picker.roles.via'), icon: 'add' },
        {
          value: 'finish',
          title: t('plan.picker.roles.finish'),
          icon: 'flag',
          tone: 'neutral',
        },
      ],
    });
  }

  async function setPoint(
    point: Point,
    knownRole: PointRole | null,
  ): Promise<void> {
    const role = knownRole ?? (await chooseRole(point));
    if (role && checkLimit(role)) dispatch(pointChosen({ role, point }));
  }

  async function openPicker(role: PointRole | null): Promise<void> {
    setMapTapRole(null);
    if (!checkLimit(role)) return;
    const choice = await openSheet<PointChoice>((close) => (
      <PointPickerSheet role={role} onClose={close} />
    ));
    if (choice === 'map') {
      setMapTapRole(role ?? 'start');
    } else if (choice === 'currentLocation') {
      dispatch(currentLocationChosen());
      onCurrentLocationChosen();
    } else if (choice) {
      await setPoint(choice, role);
      onAddressChosen();
    }
  }

  function handleMapTap(coordinate: Coordinate): Promise<void> {
    setMapTapRole(null);
    return setPoint(coordinate, mapTapRole);
  }

  return {
    mapTapRole,
    openPicker,
    handleMapTap,
    cancelMapTap: () => setMapTapRole(null),
  };
}
