import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DriveCharts } from 'components/drives/DriveCharts';
import { DriveDetailFooter } from 'components/drives/DriveDetailFooter';
import { StoredDriveStatus } from 'components/drives/StoredDriveStatus';
import { MapPage } from 'components/layout/MapPage';
import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import type { MapMarker } from 'components/map/AppMap';
import { MapTypeButton } from 'components/map/MapTypeButton';
import { MemoryCard } from 'components/memories/MemoryCard';
import { AppText } from 'components/ui/AppText';
import { Banner } from 'components/ui/Banner';
import { Card } from 'components/ui/Card';
import { GroupLabel } from 'components/ui/GroupLabel';
import { IconButton } from 'components/ui/IconButton';
import { Metric, MetricRow } from 'components/ui/Metric';
import { formatDuration } from 'domain/units/duration';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { useDriveDetail } from 'hooks/drives/useDriveDetail';
import { useDriveMap } from 'hooks/drives/useDriveMap';
import { useDriveText } from 'hooks/drives/useDriveText';
import { useStoredDrive, type StoredDrive } from 'hooks/drives/useStoredDrive';
import type { StackScreenProps } from 'navigators/routeParams';

function DriveDetailPage({
  storedDrive,
}: {
  storedDrive: StoredDrive;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useUnitFormatter();
  const { formatTimeRange } = useDriveText();
  const { drive, track, memories } = storedDrive;
  const detail = useDriveDetail(storedDrive);
  const { hasTrack, cursor, moveCursor, openMemory, openActions } = detail;
  const map = useDriveMap(storedDrive, openMemory);

  const actionsButton = (
    <IconButton
      icon='ellipsis-horizontal'
      label={t('drives.detail.actions')}
      isFloating={map !== null}
      onPress={openActions}
    />
  );
  const content = (
    <>
      <PageTitle
        variant='headline'
        title={drive.name}
        subtitle={formatTimeRange(drive)}
      />
      <Card>
        <MetricRow>
          <Metric
            label={t('drives.detail.distance')}
            {...formatDistance(drive.distanceM)}
          />
          <Metric
            label={t('drives.detail.moving')}
            {...formatDuration(drive.movingS)}
          />
          <Metric
            label={t('drives.detail.topSpeed')}
            {...formatSpeed(drive.maxSpeedMs)}
          />
        </MetricRow>
      </Card>
      {hasTrack ? (
        <DriveCharts
          drive={drive}
          profile={track.profile}
          cursor={cursor}
          onCursorChange={moveCursor}
        />
      ) : (
        <Banner
          tone='warning'
          icon='location-outline'
          title={t('drives.detail.noTrackTitle')}
          message={t('drives.detail.noTrackMessage')}
        />
      )}
      {(hasTrack || memories.length > 0) && (
        <GroupLabel title={t('memories.title')} />
      )}
      {memories.map((memory) => (
        <MemoryCard
          key={memory.id}
          memory={memory}
          drive={drive}
          onOpen={openMemory}
        />
      ))}
      {hasTrack && (
        <AppText variant='caption' color='textSecondary'>
          {t('memories.addHint')}
        </AppText>
      )}
    </>
  );

  if (!map) {
    return (
      <Page navigationKind='back' actions={actionsButton}>
        {content}
      </Page>
    );
  }

  const cursorMarkers: MapMarker[] = cursor
    ? [
        {
          id: 'cursor',
          kind: 'position',
          coordinate: { lat: cursor.lat, lng: cursor.lng },
          label: t('drives.detail.cursor'),
        },
      ]
    : [];
  return (
    <MapPage
      navigationKind='back'
      map={{ ...map, markers: [...map.markers, ...cursorMarkers] }}
      actions={
        <>
          <MapTypeButton />
          {actionsButton}
        </>
      }
      footer={hasTrack && <DriveDetailFooter {...detail} />}
    >
      {content}
    </MapPage>
  );
}

export function DriveDetailScreen({
  route,
}: StackScreenProps<'DriveDetail'>): ReactElement {
  const state = useStoredDrive(route.params.driveId);
  return state.status === 'ready' ? (
    <DriveDetailPage key={state.drive.id} storedDrive={state} />
  ) : (
    <StoredDriveStatus state={state} />
  );
}
