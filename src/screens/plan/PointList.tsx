import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerSymbol } from 'components/map/MarkerSymbol';
import { splitPointLabel } from 'components/plan/splitPointLabel';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { RowGroup } from 'components/ui/RowGroup';
import type { Point } from 'domain/geometry/coordinate';
import type { PlanForm, PointRole } from 'domain/planning/planForm';
import type { Road } from 'domain/roads/road';
import { TIER_LIMITS } from 'domain/tiers/limits';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import {
  finishRemoved,
  roadRemoved,
  roadReversed,
  viaMoved,
  viaRemoved,
} from 'store/slices/planSlice';
import { selectTier } from 'store/slices/tierSlice';

import { PointRow } from './PointRow';

interface Props {
  form: PlanForm;
  road: Road | null;
  isStartMissing: boolean;
  onPickPoint: (role: PointRole) => void;
}

export function PointList({
  form,
  road,
  isStartMissing,
  onPickPoint,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const viaLimit = TIER_LIMITS[useAppSelector(selectTier)].passThroughPoints;

  const describePoint = ({ label }: Point): string =>
    label ? splitPointLabel(label).name : t('plan.mapPoint');
  const startName = form.start
    ? describePoint(form.start)
    : t(isStartMissing ? 'plan.chooseStart' : 'plan.currentLocation');

  return (
    <RowGroup>
      <PointRow
        symbol={<Icon name='ellipse' size={12} color='success' />}
        title={startName}
        titleColor={isStartMissing ? 'primary' : 'textPrimary'}
        label={t('plan.startLabel', { place: startName })}
        hint={<Icon name='chevron-forward' size={18} color='textSecondary' />}
        onPress={() => onPickPoint('start')}
      />
      {road && (
        <PointRow
          symbol={<Icon name='book-outline' size={16} color='primary' />}
          title={road.name}
          label={t('plan.road.following', { name: road.name })}
          controls={
            <>
              <IconButton
                icon='swap-vertical'
                color='primary'
                label={t('plan.road.reverse')}
                onPress={() => dispatch(roadReversed(road))}
              />
              <IconButton
                icon='close'
                color='textSecondary'
                label={t('plan.road.remove')}
                isRepeatable={false}
                onPress={() => dispatch(roadRemoved(road))}
              />
            </>
          }
        />
      )}
      {form.via.map((point, index) => (
        <PointRow
          key={index}
          symbol={<MarkerSymbol kind='passThrough' number={index + 1} />}
          title={describePoint(point)}
          label={t('plan.viaLabel', {
            number: index + 1,
            place: describePoint(point),
          })}
          controls={
            <>
              {index > 0 && (
                <IconButton
                  icon='arrow-up'
                  color='textSecondary'
                  label={t('plan.moveUp', { number: index + 1 })}
                  onPress={() =>
                    dispatch(viaMoved({ fromIndex: index, toIndex: index - 1 }))
                  }
                />
              )}
              <IconButton
                icon='close'
                color='textSecondary'
                label={t('plan.removeVia', { number: index + 1 })}
                isRepeatable={false}
                onPress={() => dispatch(viaRemoved(index))}
              />
            </>
          }
        />
      ))}
      <PointRow
        symbol={<Icon name='add' size={18} color='primary' />}
        title={t('plan.addVia')}
        titleColor='primary'
        hint={
          <AppText variant='caption' color='textSecondary'>
            {t('plan.viaCount', { used: form.via.length, limit: viaLimit })}
          </AppText>
        }
        onPress={() => onPickPoint('via')}
      />
      {form.finish ? (
        <PointRow
          symbol={<Icon name='ellipse' size={12} color='error' />}
          title={describePoint(form.finish)}
          label={t('plan.finishLabel', { place: describePoint(form.finish) })}
          controls={
            <IconButton
              icon='close'
              color='textSecondary'
              label={t('plan.removeFinish')}
              isRepeatable={false}
              onPress={() => dispatch(finishRemoved())}
            />
          }
          onPress={() => onPickPoint('finish')}
        />
      ) : (
        <PointRow
          symbol={<Icon name='repeat' size={16} color='textSecondary' />}
          title={t('plan.loop')}
          label={`${t('plan.loop')}. ${t('plan.setFinish')}`}
          hint={
            <AppText variant='label' color='primary'>
              {t('plan.setFinish')}
            </AppText>
          }
          onPress={() => onPickPoint('finish')}
        />
      )}
    </RowGroup>
  );
}
