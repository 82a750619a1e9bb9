import { hex as measureContrast } from 'wcag-contrast';

import { colors, CURVATURE_COLORS, TONES } from './colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'error',
  'warning',
  'success',
  'memoryMarker',
];
const GROUNDS = ['background', 'surface', 'primaryContainer'];

const textPairs = [
  ...TEXT_COLORS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ...Object.values(TONES).flatMap(({ content, container }) => [
    [content, container],
    ['textPrimary', container],
  ]),
  ['primary', 'surfaceVariant'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'primaryPressed'],
];

test.each(textPairs)(
  '%s text on %s has a contrast of at least 4.5',
  (text, ground) => {
    expect(
      measureContrast(colors[text], colors[ground]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(CURVATURE_COLORS)(
  'the line colour %s has a contrast of at least 3 on the map',
  (color) => {
    expect(measureContrast(color, colors.mapLand)).toBeGreaterThanOrEqual(3);
  },
);
