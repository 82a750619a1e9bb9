import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/ui/Banner';
import { LIMIT_WARNING_MS } from 'domain/recording/recordingLimit';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import type { RecordScreenState } from 'hooks/record/useRecordScreen';

export function RecordingNotices({
  recording,
  accessProblem,
  openSettings,
  allowBackground,
  removeRoute,
}: RecordScreenState): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useUnitFormatter();
  const {
    snapshot,
    signal,
    permissions,
    plannedRoute,
    elapsedMs,
    isWriteFailing,
  } = recording;
  const remainingMs = (snapshot?.limitMs ?? Infinity) - elapsedMs;
  const isBackgroundBlocked =
    permissions.access === 'granted' && permissions.background !== 'granted';

  return (
    <>
      {isWriteFailing && (
        <Banner
          tone='error'
          icon='alert-circle'
          title={t('recording.writeFailing.title')}
          message={t('recording.writeFailing.message')}
        />
      )}
      {accessProblem && (
        <Banner
          tone='error'
          icon='location-outline'
          title={t(`recording.access.${accessProblem}.title`)}
          isLarge
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {signal === 'lost' && !accessProblem && !isWriteFailing && (
        <Banner
          tone='warning'
          icon='cellular-outline'
          title={t('recording.signal.lostTitle')}
          message={t('recording.signal.lostMessage')}
        />
      )}
      {remainingMs <= LIMIT_WARNING_MS && (
        <Banner
          tone='warning'
          icon='time-outline'
          title={t('recording.limit.warning', {
            count: Math.max(1, Math.ceil(remainingMs / 60_000)),
          })}
          isLarge
          action={{
            label: t('recording.limit.upgrade'),
            onPress: () => navigation.navigate('Upgrade'),
          }}
        />
      )}
      {isBackgroundBlocked && (
        <Banner
          tone='warning'
          icon='warning-outline'
          title={t('recording.access.background.title')}
          message={
            snapshot ? undefined : t('recording.access.background.message')
          }
          isLarge
          action={{
            label: t('recording.access.background.allow'),
            onPress: allowBackground,
          }}
        />
      )}
      {plannedRoute && !snapshot && (
        <Banner
          tone='primary'
          icon='git-branch-outline'
          title={plannedRoute.name}
          message={t('recording.route.planned', {
            distance: formatDistance(plannedRoute.distanceM).text,
          })}
          isLarge
          action={{ label: t('recording.route.remove'), onPress: removeRoute }}
        />
      )}
    </>
  );
}
