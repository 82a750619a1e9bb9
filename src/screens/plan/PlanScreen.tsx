import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPage } from 'components/layout/MapPage';
import { Banner } from 'components/ui/Banner';
import { IconButton } from 'components/ui/IconButton';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import { useAppSelector } from 'hooks/common/useAppStore';
import { usePlanScreen } from 'hooks/plan/usePlanScreen';
import { sizes } from 'theme';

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
  const lastRouteName = useAppSelector(
    (state) => state.generation.latest?.options[0].route.name,
  );

  return (
    <MapPage
      navigationKind='menu'
      map={map}
      mapClearance={{ top: sizes.touchTarget, bottom: 0 }}
      panelHeight={PANEL_HEIGHTS[picker.mapTapRole ? 'placingPoint' : 'form']}
      actions={<MapSearchBar picker={picker} />}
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
    </MapPage>
  );
}
