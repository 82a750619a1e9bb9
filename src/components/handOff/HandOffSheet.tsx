import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from 'components/feedback/Sheet';
import { Button } from 'components/ui/Button';
import { Card } from 'components/ui/Card';
import { SegmentedChoice } from 'components/ui/SegmentedChoice';
import type { Route } from 'domain/routes/route';
import { useHandOffSheet } from 'hooks/handOff/useHandOffSheet';
import { spacing } from 'theme';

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
  const { apps, app, legs, line, appName, selectApp, openStart } = model;

  return (
    <Sheet title={t('handOff.title')} onDismiss={onDismiss}>
      <Card style={styles.appChoice}>
        <SegmentedChoice
          label={t('handOff.appChoice')}
          options={apps.map(({ id }) => ({
            value: id,
            label: t(`handOff.apps.${id}`),
          }))}
          value={app.id}
          onChange={selectApp}
        />
      </Card>
      {legs.length > 0 ? (
        <LegPlan route={route} model={model} />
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

const styles = StyleSheet.create({ appChoice: { padding: spacing.xs } });
