import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from 'components/ui/Chip';
import type { IconGlyph } from 'components/ui/Icon';
import type { Twistiness } from 'domain/routing/routePlan';
import {
  usePlanPreferences,
  VEHICLE_ICONS,
  type PlanToggle,
} from 'hooks/plan/usePlanPreferences';
import { spacing } from 'theme';

import { ValueSlider } from './ValueSlider';

const TWIST_RANGE = { min: 1, max: 5, step: 1 };

const TOGGLE_ICONS: Record<PlanToggle['name'], IconGlyph> = {
  scenic: 'telescope-outline',
  avoidMotorways: 'remove-circle-outline',
  avoidTolls: 'cash-outline',
  fewerBumps: 'pulse-outline',
};

function selectToggleIcon({ name, isOn, isLocked }: PlanToggle): IconGlyph {
  if (isLocked) return 'lock-closed';
  return isOn ? 'checkmark' : TOGGLE_ICONS[name];
}

export function PreferenceControls(): ReactElement {
  const { t } = useTranslation();
  const {
    form,
    distanceSlider,
    toggles,
    setTwist,
    switchToggle,
    chooseDirection,
    chooseVehicle,
  } = usePlanPreferences();
  return (
    <>
      <ValueSlider label={t('plan.distance')} {...distanceSlider} />
      <ValueSlider
        label={t('plan.twistiness')}
        value={form.twist}
        range={TWIST_RANGE}
        describeValue={(level) => ({
          value: t(`plan.twistLevels.level${level as Twistiness}`),
          unit: t('plan.twistCount', { level }),
        })}
        onChange={(level) => setTwist(level as Twistiness)}
      />
      <View style={styles.chips}>
        {toggles.map((toggle) => (
          <Chip
            key={toggle.name}
            role='switch'
            label={t(`plan.options.${toggle.name}`)}
            icon={selectToggleIcon(toggle)}
            isSelected={toggle.isOn}
            onPress={() => switchToggle(toggle)}
          />
        ))}
        <Chip
          label={t(`plan.directions.${form.direction ?? 'any'}`)}
          icon='compass-outline'
          isSelected={form.direction !== null}
          onPress={chooseDirection}
        />
        <Chip
          label={t(`plan.vehicles.${form.vehicle}`)}
          icon={VEHICLE_ICONS[form.vehicle]}
          onPress={chooseVehicle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
