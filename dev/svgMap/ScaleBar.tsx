import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { convertFromMeters, convertToMeters } from 'domain/units/conversion';
import { useAppSelector } from 'hooks/common/useAppStore';
import { colors, spacing } from 'theme';

const MAX_BAR_WIDTH = 64;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

export function ScaleBar({
  metersPerPixel,
  bottom,
}: {
  metersPerPixel: number;
  bottom: number;
}): ReactElement {
  const unit = useAppSelector((state) => state.settings.distUnit);
  const distance = roundDownToScaleStep(
    convertFromMeters(MAX_BAR_WIDTH * metersPerPixel, unit),
  );
  return (
    <View style={[styles.container, { bottom: bottom + spacing.md }]}>
      <AppText
        variant='caption'
        color='textSecondary'
      >{`${Number(distance.toPrecision(1))} ${unit}`}</AppText>
      <View
        style={[
          styles.bar,
          { width: convertToMeters(distance, unit) / metersPerPixel },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  bar: {
    height: 5,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
});
