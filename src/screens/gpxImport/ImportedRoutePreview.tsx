import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from 'components/layout/PageTitle';
import { RouteActionBar } from 'components/route/RouteActionBar';
import { RouteOverview } from 'components/route/RouteOverview';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import type { Route } from 'domain/routes/route';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useRouteSaver } from 'hooks/library/useRouteSaver';

interface Props {
  route: Route;
  onSaved: (routeId: string) => void;
}

export function ImportedRoutePreview({ route, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const { saveRoute } = useRouteSaver();
  const [saveAndOpenRoute, isSaving] = useSingleFlight(async () => {
    if (await saveRoute(route)) onSaved(route.id);
  });
  const gapCount = route.gapIndexes.length;
  return (
    <RouteOverview
      route={route}
      heading={
        <PageTitle
          variant='headline'
          title={route.name}
          subtitle={t('gpx.fromFile')}
        />
      }
      banner={
        gapCount > 0 && (
          <Banner
            tone='primary'
            icon='information-circle-outline'
            title={t('gpx.gapsTitle', { count: gapCount })}
            message={t('gpx.gapsMessage')}
          />
        )
      }
      footer={
        <Button
          icon='bookmark-outline'
          label={t('gpx.saveToLibrary')}
          isBusy={isSaving}
          onPress={saveAndOpenRoute}
        />
      }
    >
      <RouteActionBar route={route} hasSaveAction={false} />
    </RouteOverview>
  );
}
