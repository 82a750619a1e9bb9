import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorToken } from 'theme';

export type IconGlyph = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconGlyph;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'textPrimary',
}: Props): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
