import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { CURVATURE_COLORS, radius, sizes, spacing } from 'theme';

import { MapPill } from './MapPill';

export function CurvatureLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <MapPill accessible role='img' aria-label={t('common.map.legend')}>
      <AppText
        variant='caption'
        color='textSecondary'
        maxFontSizeMultiplier={1.3}
      >
        {t('common.map.straight')}
      </AppText>
      <View style={styles.swatches}>
        {CURVATURE_COLORS.map((color) => (
          <View
            key={color}
            style={[styles.swatch, { backgroundColor: color }]}
          />
        ))}
      </View>
      <AppText
        variant='caption'
        color='textSecondary'
        maxFontSizeMultiplier={1.3}
      >
        {t('common.map.tight')}
      </AppText>
    </MapPill>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: spacing.xxs },
  swatch: { width: 14, height: sizes.routeLine, borderRadius: radius.full },
});
