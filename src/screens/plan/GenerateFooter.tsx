import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { ProgressBar } from 'components/ui/ProgressBar';
import { TIER_LIMITS } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { selectRemainingGenerations, selectTier } from 'store/slices/tierSlice';
import { sizes, spacing } from 'theme';

interface Props {
  isStartMissing: boolean;
  onGenerate: () => void;
  onCancel: () => void;
}

export function GenerateFooter({
  isStartMissing,
  onGenerate,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const progress = useAppSelector((state) => state.generation.progress);
  const failure =
    useAppSelector((state) => state.generation.failure) ??
    (isStartMissing ? 'locationDenied' : null);
  const isFree = useAppSelector(selectTier) === 'free';
  const remaining = useAppSelector(selectRemainingGenerations);

  if (progress !== null) {
    return (
      <View style={styles.progressRow}>
        {/* Cancel is at the side, where the second half of a double tap on Generate does not land. */}
        <View style={styles.progress}>
          <AppText variant='label'>{t('plan.generating')}</AppText>
          <ProgressBar label={t('plan.generating')} fraction={progress} />
        </View>
        <Button
          variant='secondary'
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
    );
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void links.openSystemSettings(),
  };
  return (
    <>
      {failure && (
        <Banner
          tone={failure === 'locationDenied' ? 'warning' : 'error'}
          icon={
            failure === 'offline'
              ? 'cloud-offline-outline'
              : 'alert-circle-outline'
          }
          title={t(`plan.failures.${failure}.title`)}
          message={t(`plan.failures.${failure}.message`)}
          action={failure === 'locationDenied' ? settingsAction : undefined}
        />
      )}
      <Button
        icon='sparkles'
        label={t('plan.generate')}
        detail={
          isFree
            ? t('plan.generationsLeft', {
                remaining,
                limit: TIER_LIMITS.free.dailyGenerations,
              })
            : undefined
        }
        onPress={onGenerate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  progress: { flex: 1, gap: spacing.sm },
});
