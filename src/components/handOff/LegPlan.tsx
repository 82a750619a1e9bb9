import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Badge } from 'components/ui/Badge';
import { Button } from 'components/ui/Button';
import { GroupLabel } from 'components/ui/GroupLabel';
import { Icon } from 'components/ui/Icon';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { Leg } from 'domain/handOff/legs';
import type { Route } from 'domain/routes/route';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import type { HandOffSheetModel } from 'hooks/handOff/useHandOffSheet';
import { colors } from 'theme';

import { LegCard } from './LegCard';

function LegStatus({
  isOpening,
  isOpened,
}: {
  isOpening: boolean;
  isOpened: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (isOpening) return <ActivityIndicator color={colors.primary} />;
  if (isOpened)
    return (
      <Badge tone='success' icon='checkmark' label={t('handOff.opened')} />
    );
  return <Icon name='open-outline' color='primary' />;
}

interface Props {
  route: Route;
  model: HandOffSheetModel;
}

export function LegPlan({ route, model }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const {
    line,
    legs,
    nextLegIndex,
    openedLegIndexes,
    openingLegIndex,
    openLeg,
    openStart,
    appName,
  } = model;
  const nextLeg = legs[nextLegIndex];
  const legCount = legs[legs.length - 1].number;
  const isUnderWay = legs[0].startM > 0;
  // A simplified line is shorter than the road, and the legs should add up to the route's distance.
  const distanceScale = line.lengthM > 0 ? route.distanceM / line.lengthM : 0;

  const describeLeg = ({ startM, endM, stops }: Leg): string =>
    t('handOff.legFigures', {
      distance: formatDistance((endM - startM) * distanceScale).text,
      count: stops.length,
    });
  const labelValues = { app: appName, number: nextLeg.number, legCount };
  const routeTitle = t(
    isUnderWay ? 'handOff.restOfRoute' : 'handOff.wholeRoute',
  );
  const notes = [
    legs.length > 1 && t('handOff.legsNote', labelValues),
    t('handOff.stopsNote', labelValues),
    route.gapIndexes.length > 0 && t('handOff.gapsNote', labelValues),
  ];

  return (
    <>
      <LegCard
        title={legCount > 1 ? t('handOff.legOfCount', labelValues) : routeTitle}
        detail={describeLeg(nextLeg)}
        line={line}
        leg={nextLeg}
        badges={
          <>
            {route.avoidMotorways && <Badge label={t('handOff.noMotorways')} />}
            {route.avoidTolls && <Badge label={t('handOff.noTolls')} />}
          </>
        }
      />
      <Button
        icon='navigate'
        label={t(
          legCount > 1 ? 'handOff.openLeg' : 'handOff.openRoute',
          labelValues,
        )}
        isBusy={openingLegIndex === nextLegIndex}
        onPress={() => openLeg(nextLegIndex)}
      />
      {route.finish === null && nextLeg.startM === 0 && (
        <Button
          variant='text'
          label={t('handOff.openStartFirst')}
          onPress={openStart}
        />
      )}
      <AppText variant='caption' color='textSecondary'>
        {notes.filter(Boolean).join(' ')}
      </AppText>
      {legs.length > 1 && (
        <>
          <GroupLabel
            title={t(isUnderWay ? 'handOff.legsAhead' : 'handOff.allLegs')}
          />
          <RowGroup>
            {legs.map((leg, legIndex) => (
              <ListRow
                key={leg.number}
                title={t('handOff.leg', { number: leg.number })}
                subtitle={describeLeg(leg)}
                trailing={
                  <LegStatus
                    isOpening={openingLegIndex === legIndex}
                    isOpened={openedLegIndexes.includes(legIndex)}
                  />
                }
                onPress={() => openLeg(legIndex)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
