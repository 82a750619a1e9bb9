import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from 'components/feedback/Sheet';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { SegmentedChoice } from 'components/ui/SegmentedChoice';
import type { Route } from 'domain/routes/route';
import { useHandOffSheet } from 'hooks/handOff/useHandOffSheet';

import { LegCard } from './LegCard';
import { LegPlan } from './LegPlan';

interface Props {
  route: Route;
  fromDistanceM: number;
  onDismiss: () => void;
}

export function HandOffSheet({
  route,
  fromDistanceM,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const model = useHandOffSheet(route, fromDistanceM);
  const { apps, app, legs, line, hasFailed, selectApp, openStart } = model;
  const appName = t(`handOff.apps.${app.id}`);

  return (
    <Sheet title={t('handOff.title')} onDismiss={onDismiss}>
      <SegmentedChoice
        label={t('handOff.appChoice')}
        options={apps.map(({ id }) => ({
          value: id,
          label: t(`handOff.apps.${id}`),
        }))}
        value={app.id}
        onChange={selectApp}
      />
      {hasFailed && (
        <Banner
          tone='error'
          icon='alert-circle-outline'
          title={t('handOff.failedTitle', { app: appName })}
          message={t('handOff.failedMessage')}
        />
      )}
      {legs.length > 0 ? (
        <LegPlan route={route} appName={appName} model={model} />
      ) : (
        <>
          <LegCard
            title={t('handOff.startOnlyTitle')}
            detail={
              app.id === 'appleMaps'
                ? t('handOff.olderAppleMapsMessage')
                : t('handOff.startOnlyMessage', { app: appName })
            }
            line={line}
          />
          <Button
            icon='navigate'
            label={t('handOff.openStart')}
            onPress={openStart}
          />
        </>
      )}
    </Sheet>
  );
}
