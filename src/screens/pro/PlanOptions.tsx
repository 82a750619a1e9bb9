import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusView } from 'components/feedback/StatusView';
import { LIMIT_FIGURES } from 'components/pro/describeLimit';
import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import type { ProScreenModel } from 'hooks/pro/useProScreen';
import { colors, radius, spacing } from 'theme';

type Props = Pick<
  ProScreenModel,
  'plans' | 'selectedPlanId' | 'selectPlan' | 'reloadPlans' | 'isPurchasing'
>;

export function PlanOptions({
  plans,
  selectedPlanId,
  selectPlan,
  reloadPlans,
  isPurchasing,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (plans === 'loading')
    return <StatusView kind='loading' title={t('pro.loadingPlans')} />;
  if (plans === 'unavailable') {
    return (
      <Card style={styles.unavailable}>
        <StatusView
          kind='error'
          icon='storefront-outline'
          title={t('pro.unavailableTitle')}
          message={t('pro.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: reloadPlans }}
        />
      </Card>
    );
  }

  return (
    <View
      role='radiogroup'
      aria-label={t('pro.plans.label')}
      style={styles.options}
    >
      {plans.map(({ id, price, monthlyPrice }) => {
        const isChecked = id === selectedPlanId;
        return (
          <Touchable
            key={id}
            role='radio'
            aria-checked={isChecked}
            disabled={isPurchasing}
            onPress={() => selectPlan(id)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <Icon
              name={isChecked ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isChecked ? 'primary' : 'textSecondary'}
            />
            <View style={styles.text}>
              <AppText variant='title'>{t(`pro.plans.${id}.name`)}</AppText>
              <AppText variant='caption' color='textSecondary'>
                {monthlyPrice
                  ? t('pro.plans.perMonth', { price: monthlyPrice })
                  : t(`pro.plans.${id}.note`)}
              </AppText>
            </View>
            <AppText variant='title'>{price}</AppText>
          </Touchable>
        );
      })}
      <AppText variant='caption' color='textSecondary'>
        {t('pro.terms', LIMIT_FIGURES)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { padding: 0 },
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surface,
  },
  checked: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
});
