import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { LiveMap } from 'components/recording/LiveMap';
import { RecordingBadges } from 'components/recording/RecordingBadges';
import { RecordingControls } from 'components/recording/RecordingControls';
import {
  RecordingMetrics,
  SpeedReadout,
} from 'components/recording/RecordingMetrics';
import { RecordingNotices } from 'components/recording/RecordingNotices';
import { IconButton } from 'components/ui/IconButton';
import { useRecordScreen } from 'hooks/record/useRecordScreen';

/** Below this window height the figures and controls shrink, so that a driver need not scroll. */
const COMPACT_HEIGHT = 720;

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const state = useRecordScreen();
  const { recording, accessProblem } = state;
  const { phase, signal } = recording;

  if (accessProblem && !phase) {
    return (
      <Page isLarge navigationKind='menu' barTitle={t('common.menu.Record')}>
        <StatusView
          isLarge
          kind='empty'
          icon='location-outline'
          title={t(`recording.access.${accessProblem}.title`)}
          message={t(`recording.access.${accessProblem}.message`)}
          action={{
            label: t('common.openSettings'),
            onPress: state.openSettings,
          }}
          secondaryAction={{ label: t('common.retry'), onPress: state.start }}
        />
      </Page>
    );
  }

  return (
    <Page
      isLarge
      navigationKind='menu'
      // On a small phone the badges need the title's width.
      barTitle={isCompact && phase ? undefined : t('common.menu.Record')}
      actions={phase && <RecordingBadges phase={phase} signal={signal} />}
      footer={<RecordingControls {...state} isCompact={isCompact} />}
    >
      <SpeedReadout recording={recording} isCompact={isCompact} />
      <RecordingMetrics recording={recording} isCompact={isCompact} />
      <RecordingNotices {...state} />
      <LiveMap recording={recording} position={state.position}>
        {isCompact && state.canNavigate && (
          <IconButton
            isLarge
            isFloating
            icon='navigate-outline'
            label={t('recording.route.navigate')}
            onPress={state.navigateRest}
          />
        )}
      </LiveMap>
    </Page>
  );
}
