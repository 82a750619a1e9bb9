import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconDisc } from 'components/ui/IconDisc';
import { ProgressBar } from 'components/ui/ProgressBar';
import { spacing } from 'theme';

interface Props {
  fileName: string | null;
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ fileName, fraction }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <IconDisc icon='document-text-outline' size={72} />
      <View style={styles.block}>
        <AppText variant='title' isCentered aria-live='polite'>
          {t('gpx.reading')}
        </AppText>
        {fileName && (
          <AppText color='textSecondary' isCentered numberOfLines={2}>
            {fileName}
          </AppText>
        )}
      </View>
      <View style={styles.block}>
        <ProgressBar label={t('gpx.reading')} fraction={fraction} />
        <AppText variant='label' color='textSecondary' isCentered aria-hidden>
          {t('gpx.percentRead', { percent: Math.round(fraction * 100) })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  block: { width: '100%', maxWidth: 280, gap: spacing.sm },
});
