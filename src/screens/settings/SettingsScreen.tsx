import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { Badge } from 'components/ui/Badge';
import { ChoiceRow } from 'components/ui/ChoiceRow';
import { GroupLabel } from 'components/ui/GroupLabel';
import { ListRow } from 'components/ui/ListRow';
import { LogoMark } from 'components/ui/LogoMark';
import { RowGroup } from 'components/ui/RowGroup';
import {
  DISTANCE_UNITS,
  MAP_TYPES,
  SAMPLE_INTERVALS,
  SPEED_UNITS,
} from 'domain/settings/settings';
import { useSettingsScreen } from 'hooks/settings/useSettingsScreen';

const CREDITS = ['routes', 'roadBook', 'map', 'typeface'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    settings,
    isSamplingLocked,
    appVersion,
    changeSettings,
    changeSampleInterval,
    openSitePage,
    resetData,
  } = useSettingsScreen();

  return (
    <Page navigationKind='menu'>
      <PageTitle title={t('common.menu.Settings')} />

      <GroupLabel title={t('settings.units')} />
      <RowGroup>
        <ChoiceRow
          title={t('settings.distance')}
          note={t(`settings.heightUnits.${settings.distUnit}`)}
          values={DISTANCE_UNITS}
          value={settings.distUnit}
          getLabel={(unit) => t(`settings.distanceUnits.${unit}`)}
          onChange={(distUnit) => changeSettings({ distUnit })}
        />
        <ChoiceRow
          title={t('settings.speed')}
          values={SPEED_UNITS}
          value={settings.speedUnit}
          getLabel={(unit) => t(`settings.speedUnits.${unit}`)}
          onChange={(speedUnit) => changeSettings({ speedUnit })}
        />
      </RowGroup>

      <GroupLabel title={t('settings.mapAndRecording')} />
      <RowGroup>
        <ChoiceRow
          title={t('settings.mapType')}
          values={MAP_TYPES}
          value={settings.mapType}
          getLabel={(mapType) => t(`common.map.types.${mapType}`)}
          onChange={(mapType) => changeSettings({ mapType })}
        />
        <ChoiceRow
          title={t('settings.samplingRate')}
          note={t('settings.samplingNote')}
          badge={
            isSamplingLocked && (
              <Badge
                tone='primary'
                icon='lock-closed'
                label={t('common.menu.Pro')}
              />
            )
          }
          values={SAMPLE_INTERVALS}
          value={settings.sampleSec}
          getLabel={(seconds) => t('settings.seconds', { seconds })}
          onChange={changeSampleInterval}
        />
      </RowGroup>

      <GroupLabel title={t('settings.support')} />
      <RowGroup>
        <ListRow
          icon='help-circle-outline'
          title={t('settings.help')}
          onPress={() => openSitePage('help')}
        />
        <ListRow
          icon='shield-checkmark-outline'
          title={t('settings.privacy')}
          subtitle={t('settings.privacyNote')}
          onPress={() => openSitePage('privacy')}
        />
      </RowGroup>

      <GroupLabel title={t('settings.data')} />
      <RowGroup>
        <ListRow
          icon='trash-outline'
          tone='error'
          title={t('settings.reset')}
          subtitle={t('settings.resetNote')}
          onPress={resetData}
        />
      </RowGroup>

      <GroupLabel title={t('settings.about')} />
      <RowGroup>
        <ListRow
          title={t('common.appName')}
          subtitle={t('settings.version', { version: appVersion })}
          trailing={<LogoMark size={40} />}
        />
        {CREDITS.map((credit) => (
          <ListRow
            key={credit}
            title={t(`settings.credits.${credit}.title`)}
            subtitle={t(`settings.credits.${credit}.text`)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
