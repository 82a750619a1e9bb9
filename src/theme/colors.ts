export const colors = {
  background: '#202124',
  surface: '#303134',
  surfaceVariant: '#3C4043',
  outlineVariant: '#4A4D51',
  outline: '#5F6368',
  textPrimary: '#E8EAED',
  textSecondary: '#ADB3B9',
  primary: '#8AB4F8',
  primaryPressed: '#AECBFA',
  primaryContainer: '#1A3050',
  onPrimary: '#202124',
  success: '#81C995',
  successContainer: '#12301D',
  error: '#F28B82',
  errorContainer: '#3C1F1C',
  warning: '#FDD663',
  warningContainer: '#3A3114',
  memoryMarker: '#D7AEFB',
  memoryContainer: '#3A2A4D',
  mapLand: '#26282B',
  mapWater: '#1D3143',
  lineCasing: '#131416',
  scrim: 'rgba(0, 0, 0, 0.62)',
} as const;

export type ColorToken = keyof typeof colors;

/** Indexed by curvature level, from straight to tight. */
export const CURVATURE_COLORS = [
  '#8AB4F8',
  '#FDD663',
  '#FCAD70',
  '#F4736B',
] as const;

export const TONES = {
  neutral: { content: 'textSecondary', container: 'surfaceVariant' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  memory: { content: 'memoryMarker', container: 'memoryContainer' },
} as const satisfies Record<
  string,
  { content: ColorToken; container: ColorToken }
>;

export type Tone = keyof typeof TONES;
