import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography, type ColorToken, type TextVariant } from 'theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

/** Text that is already large grows less with the system's text size, as it does in both platforms' own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  speed: 1,
  hero: 1.2,
  metric: 1.4,
  display: 1.4,
  headline: 1.5,
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
