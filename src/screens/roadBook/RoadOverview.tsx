import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPage } from 'components/layout/MapPage';
import { PageTitle } from 'components/layout/PageTitle';
import { MapPill } from 'components/map/MapPill';
import { MapTypeButton } from 'components/map/MapTypeButton';
import { AppText } from 'components/ui/AppText';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { Road } from 'domain/roads/road';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { useRoadDetail } from 'hooks/roadBook/useRoadDetail';

import { HeightCard } from './HeightCard';
import { LandmarkList } from './LandmarkList';

const MAP_CLEARANCE = { top: 16, bottom: 30 };

export function RoadOverview({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const {
    map,
    profile,
    cursor,
    landmarks,
    moveCursor,
    reverseDirection,
    planRoute,
  } = useRoadDetail(road);
  const from = landmarks[0].name;
  const to = landmarks[landmarks.length - 1].name;
  const direction =
    from === to
      ? t('roadBook.circularDirection', { from, to: landmarks[1].name })
      : t('roadBook.direction', { from, to });

  return (
    <MapPage
      navigationKind='back'
      map={map}
      mapClearance={MAP_CLEARANCE}
      actions={<MapTypeButton />}

      mapFooter={
        road.lineKind === 'outline' && (
          <MapPill>
            <AppText variant='caption' color='textSecondary'>
              {t('roadBook.outline')}
            </AppText>
          </MapPill>
        )
      }
      footer={
        <Button
          icon='git-branch-outline'
          label={t('roadBook.plan')}
          onPress={planRoute}
        />
      }
    >
      <PageTitle
        variant='headline'
        title={road.name}
        subtitle={`${road.region} · ${formatDistance(road.lengthKm * 1000).text}`}
      />
      {road.status === 'closed' && (
        <Banner
          tone='error'
          icon='warning-outline'
          title={t('roadBook.closedTitle')}
          message={road.closureNote}
        />
      )}
      <HeightCard
        road={road}
        profile={profile}
        cursor={cursor}
        onCursorChange={moveCursor}
      />
      {road.cyclistBusy && (
        <Banner
          tone='warning'
          icon='bicycle'
          title={t('roadBook.cyclistReminder')}
        />
      )}
      <AppText color='textSecondary'>{road.description}</AppText>
      <RowGroup>
        <ListRow
          icon='swap-vertical'
          title={t('roadBook.reverse')}
          subtitle={direction}
          trailing={null}
          onPress={reverseDirection}
        />
        {road.season && (
          <ListRow
            icon='calendar-outline'
            tone='neutral'
            title={t('roadBook.season')}
            subtitle={road.season}
          />
        )}
        {road.tolls && (
          <ListRow
            icon='cash-outline'
            tone='neutral'
            title={t('roadBook.tolls')}
            subtitle={road.tolls}
          />
        )}
      </RowGroup>
      <LandmarkList landmarks={landmarks} onSelect={moveCursor} />
    </MapPage>
  );
}
