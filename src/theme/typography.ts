import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

function defineStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamilies,
  extra?: TextStyle,
): TextStyle {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight], ...extra };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  speed: defineStyle(120, 132, 'bold', { ...TABULAR, letterSpacing: -3 }),
  hero: defineStyle(46, 54, 'bold', { ...TABULAR, letterSpacing: -1 }),
  metric: defineStyle(26, 32, 'bold', { ...TABULAR, letterSpacing: -0.5 }),
  display: defineStyle(30, 36, 'bold', { letterSpacing: -0.5 }),
  headline: defineStyle(24, 30, 'bold', { letterSpacing: -0.3 }),
  title: defineStyle(17, 23, 'bold'),
  bodyStrong: defineStyle(15, 22, 'semiBold'),
  body: defineStyle(15, 22, 'medium'),
  label: defineStyle(13, 18, 'semiBold'),
  caption: defineStyle(12, 17, 'medium'),
  overline: defineStyle(12, 17, 'semiBold', {
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  }),
};

export type TextVariant = keyof typeof typography;
