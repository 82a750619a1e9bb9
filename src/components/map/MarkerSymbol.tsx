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

const CAPTION_BOX = { width: 124, height: 18 };
const CAPTION_GAP = 6;

export interface MarkerCaption {
  text: string;
  side: 'right' | 'below';
}

interface Props {
  kind: MarkerKind;
  /** Drawn inside the disc. */
  number?: number;
  caption?: MarkerCaption;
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
        caption && styles[caption.side],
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
        <View
          style={[
            CAPTION_BOX,
            { alignItems: caption.side === 'right' ? 'flex-start' : 'center' },
          ]}
        >
          <AppText
            variant='caption'
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.caption}
          >
            {caption.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center' },
  pressable: { width: sizes.touchTarget, height: sizes.touchTarget },
  // Equal space on the opposite side keeps the disc at the centre.
  below: { gap: CAPTION_GAP, paddingTop: CAPTION_BOX.height + CAPTION_GAP },
  right: {
    flexDirection: 'row',
    gap: CAPTION_GAP,
    paddingLeft: CAPTION_BOX.width + CAPTION_GAP,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.lineCasing,
  },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.scrim,
  },
});
