import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from 'components/ui/AppText';
import { Icon, type IconGlyph } from 'components/ui/Icon';
import { colors, radius, sizes, spacing, type ColorToken } from 'theme';

export type MarkerKind =
  | 'arrow'
  | 'landmark'
  | 'passThrough'
  | 'finish'
  | 'start'
  | 'photo'
  | 'video'
  | 'note'
  | 'position';

interface Disc {
  color: ColorToken;
  size: number;
  icon?: IconGlyph;
}

const DISCS: Record<Exclude<MarkerKind, 'arrow'>, Disc> = {
  landmark: { color: 'textPrimary', size: 12 },
  passThrough: { color: 'primary', size: 26 },
  finish: { color: 'error', size: 22 },
  start: { color: 'success', size: 22 },
  photo: { color: 'memoryMarker', size: 34, icon: 'camera' },
  video: { color: 'memoryMarker', size: 34, icon: 'videocam' },
  note: { color: 'memoryMarker', size: 34, icon: 'document-text' },
  position: { color: 'textPrimary', size: 22 },
};

const CAPTION_HEIGHT = 18;

interface Props {
  kind: MarkerKind;
  /** Drawn inside the disc. */
  number?: number;
  /** Drawn below the disc. */
  caption?: string;
}

export function MarkerSymbol({ kind, number, caption }: Props): ReactElement {
  if (kind === 'arrow') {
    return (
      <Svg width={18} height={18} viewBox='0 0 18 18'>
        <Path
          d='M9 2 15 15 9 12 3 15Z'
          fill={colors.textPrimary}
          stroke={colors.lineCasing}
          strokeWidth={2}
          strokeLinejoin='round'
        />
      </Svg>
    );
  }
  const { color, size, icon } = DISCS[kind];
  return (
    <View
      style={[
        styles.symbol,
        icon && styles.pressable,
        caption ? styles.captioned : null,
      ]}
    >
      <View
        style={[
          styles.disc,
          { width: size, height: size, backgroundColor: colors[color] },
        ]}
      >
        {icon && <Icon name={icon} size={15} color='onPrimary' />}
        {number !== undefined && (
          <AppText variant='label' color='onPrimary' allowFontScaling={false}>
            {number}
          </AppText>
        )}
      </View>
      {caption && (
        <AppText
          variant='caption'
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center' },
  pressable: { width: sizes.touchTarget, height: sizes.touchTarget },
  // Space above that equals the caption below keeps the disc at the centre.
  captioned: { paddingTop: CAPTION_HEIGHT },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.lineCasing,
  },
  caption: {
    height: CAPTION_HEIGHT,
    maxWidth: 140,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.scrim,
  },
});
