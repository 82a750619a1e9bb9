import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';
import { ImportProgress } from 'components/gpx/ImportProgress';
import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { LockedCard } from 'components/pro/LockedCard';
import { Button } from 'components/ui/Button';
import { useGpxImport } from 'hooks/gpx/useGpxImport';
import { useGpxPicker } from 'hooks/gpx/useGpxPicker';
import type { StackScreenProps } from 'navigators/routeParams';
import { describeGpxError } from 'services/gpx/describeGpxError';

import { ImportedRouteList } from './ImportedRouteList';
import { ImportedRoutePreview } from './ImportedRoutePreview';

export function GpxImportScreen({
  navigation,
  route: { params },
}: StackScreenProps<'GpxImport'>): ReactElement {
  const { t } = useTranslation();
  const { pickGpxFile } = useGpxPicker();
  const gpxImport = useGpxImport(params);
  const { fileName } = gpxImport;

  switch (gpxImport.status) {
    case 'locked':
      return (
        <Page navigationKind='back'>
          <PageTitle
            title={t('gpx.importTitle')}
            subtitle={t('gpx.keptWhileLocked')}
          />
          <LockedCard limit='gpx' />
        </Page>
      );
    case 'reading':
      return (
        <Page
          navigationKind='back'
          barTitle={t('gpx.importTitle')}
          footer={
            <Button
              variant='secondary'
              label={t('common.cancel')}
              onPress={() => navigation.goBack()}
            />
          }
        >
          <ImportProgress fileName={fileName} fraction={gpxImport.fraction} />
        </Page>
      );
    case 'failed':
      return (
        <Page navigationKind='back' barTitle={fileName ?? t('gpx.importTitle')}>
          <StatusView
            {...describeGpxError(gpxImport.error, t)}
            kind='error'
            action={{ label: t('gpx.chooseAnother'), onPress: pickGpxFile }}
          />
        </Page>
      );
    case 'ready':
      return gpxImport.routes.length === 1 ? (
        <ImportedRoutePreview
          route={gpxImport.routes[0]}
          onSaved={(routeId) => navigation.replace('RouteDetail', { routeId })}
        />
      ) : (
        <ImportedRouteList routes={gpxImport.routes} fileName={fileName} />
      );
  }
}
