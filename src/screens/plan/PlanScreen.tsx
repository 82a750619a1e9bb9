import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapPage } from 'components/layout/MapPage';
import { Banner } from 'components/ui/Banner';
import { IconButton } from 'components/ui/IconButton';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import { useAppSelector } from 'hooks/common/useAppStore';
import { usePlanScreen } from 'hooks/plan/usePlanScreen';
import { DISABLED_OPACITY, sizes, spacing } from 'theme';

import { GenerateFooter } from './GenerateFooter';
import { MapSearchBar } from './MapSearchBar';
import { PointList } from './PointList';
import { PreferenceControls } from './PreferenceControls';

const PANEL_HEIGHTS = { form: 540, placingPoint: 180 };

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    form,
    road,
    map,
    picker,
    isStartMissing,
    showUserPosition,
    startGeneration,
    cancelGeneration,
  } = usePlanScreen();
  // An edit now would no longer match the route that is about to open.
  const isLocked = useAppSelector(
    (state) => state.generation.progress !== null,
  );
  const lastRouteName = useAppSelector(
    ({ generation: { latest } }) =>
      latest?.options[latest.selectedIndex].route.name,
  );

  return (
    <MapPage
      navigationKind='menu'
      map={isLocked ? { ...map, onPress: undefined } : map}
      mapClearance={{ top: sizes.touchTarget, bottom: 0 }}
      panelHeight={PANEL_HEIGHTS[picker.mapTapRole ? 'placingPoint' : 'form']}
      actions={!isLocked && <MapSearchBar picker={picker} />}
      mapFooter={
        <IconButton
          icon='locate'
          label={t('plan.locate')}
          isFloating
          onPress={showUserPosition}
        />
      }
      footer={
        !picker.mapTapRole && (
          <GenerateFooter
            isStartMissing={isStartMissing}
            onGenerate={startGeneration}
            onCancel={cancelGeneration}
          />
        )
      }
    >
      <View
        aria-hidden={isLocked}
        style={[styles.form, isLocked && styles.locked]}
      >
        {road?.status === 'closed' && (
          <Banner
            tone='error'
            icon='warning-outline'
            title={t('plan.road.closed')}
            message={road.closureNote}
          />
        )}
        <PointList
          form={form}
          road={road}
          isStartMissing={isStartMissing}
          onPickPoint={picker.openPicker}
        />
        <PreferenceControls />
        {lastRouteName && (
          <RowGroup>
            <ListRow
              icon='git-branch-outline'
              title={t('plan.lastRoute')}
              subtitle={lastRouteName}
              onPress={() => navigation.navigate('Preview')}
            />
          </RowGroup>
        )}
      </View>
    </MapPage>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
