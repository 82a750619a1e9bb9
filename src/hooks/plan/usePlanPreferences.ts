import { useTranslation } from 'react-i18next';

import type { IconGlyph } from 'components/ui/Icon';
import type { PlanForm } from 'domain/planning/planForm';
import {
  COMPASS_DIRECTIONS,
  MAX_TARGET_KM,
  MIN_TARGET_KM,
  type RoutePreferences,
  type Twistiness,
  type Vehicle,
} from 'domain/routing/routePlan';
import { hasFeature } from 'domain/tiers/limits';
import { convertFromMeters, convertToMeters } from 'domain/units/conversion';
import { formatNumber } from 'domain/units/unitFormatter';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useSheets } from 'hooks/common/useSheets';
import { useProGate } from 'hooks/pro/useProGate';
import { preferencesChanged } from 'store/slices/planSlice';

const TOGGLE_NAMES = [
  'scenic',
  'avoidMotorways',
  'avoidTolls',
  'fewerBumps',
] as const;

/** In the user's distance unit, so that the slider stops at round figures in both. */
const DISTANCE_STEP = 5;

export const VEHICLE_ICONS: Record<Vehicle, IconGlyph> = {
  car: 'car-sport-outline',
  motorcycle: 'speedometer-outline',
};

export interface PlanToggle {
  name: (typeof TOGGLE_NAMES)[number];
  isOn: boolean;
  isLocked: boolean;
}

interface DistanceSlider {
  value: number;
  range: { min: number; max: number; step: number };
  describeValue(distance: number): { value: string; unit: string };
  onChange(distance: number): void;
}

interface PlanPreferences {
  form: PlanForm;
  distanceSlider: DistanceSlider;
  toggles: PlanToggle[];
  setTwist(twist: Twistiness): void;
  switchToggle(toggle: PlanToggle): void;
  chooseDirection(): Promise<void>;
  chooseVehicle(): Promise<void>;
}

export function usePlanPreferences(): PlanPreferences {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { chooseOption } = useSheets();
  const { tier, showProPrompt } = useProGate();
  const form = useAppSelector((state) => state.plan);
  const unit = useAppSelector((state) => state.settings.distUnit);

  const changePreferences = (changes: Partial<RoutePreferences>): void =>
    void dispatch(preferencesChanged(changes));
  const convertFromKm = (distanceKm: number): number =>
    convertFromMeters(distanceKm * 1000, unit);

  async function chooseDirection(): Promise<void> {
    const direction = await chooseOption({
      title: t('plan.direction'),
      selectedValue: form.direction ?? 'any',
      options: (['any', ...COMPASS_DIRECTIONS] as const).map((value) => ({
        value,
        title: t(`plan.directions.${value}`),
      })),
    });
    if (direction)
      changePreferences({ direction: direction === 'any' ? null : direction });
  }

  async function chooseVehicle(): Promise<void> {
    const vehicle = await chooseOption({
      title: t('plan.vehicle'),
      selectedValue: form.vehicle,
      options: (['car', 'motorcycle'] as const).map((value) => ({
        value,
        title: t(`plan.vehicles.${value}`),
        icon: VEHICLE_ICONS[value],
      })),
    });
    if (vehicle) changePreferences({ vehicle });
  }

  return {
    form,
    distanceSlider: {
      value: convertFromKm(form.targetKm),
      range: {
        min:
          Math.ceil(convertFromKm(MIN_TARGET_KM) / DISTANCE_STEP) *
          DISTANCE_STEP,
        max:
          Math.floor(convertFromKm(MAX_TARGET_KM) / DISTANCE_STEP) *
          DISTANCE_STEP,
        step: DISTANCE_STEP,
      },
      describeValue: (distance) => ({ value: formatNumber(distance), unit }),
      onChange: (distance) =>
        changePreferences({ targetKm: convertToMeters(distance, unit) / 1000 }),
    },
    toggles: TOGGLE_NAMES.map((name) => {
      const isLocked = name === 'fewerBumps' && !hasFeature(tier, name);
      return { name, isLocked, isOn: form[name] && !isLocked };
    }),
    setTwist: (twist) => changePreferences({ twist }),
    switchToggle: ({ name, isOn, isLocked }) =>
      isLocked
        ? showProPrompt('fewerBumps')
        : changePreferences({ [name]: !isOn }),
    chooseDirection,
    chooseVehicle,
  };
}
