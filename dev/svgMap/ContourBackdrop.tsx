import { contours } from 'd3-contour';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { MapType } from 'domain/settings/settings';
import { colors } from 'theme';

import type { Size, Viewport } from './viewport';

const CELL_SIZE = 7;
const THRESHOLDS = [-2.4, -1.8, -1.2, -0.6, 0, 0.6, 1.2, 1.8, 2.4];

const PALETTES: Record<MapType, { land: string; line: string }> = {
  normal: { land: colors.mapLand, line: '#35383C' },
  satellite: { land: '#1B261D', line: '#263529' },
  terrain: { land: '#2B2A24', line: '#474434' },
  hybrid: { land: '#1B261D', line: '#3C4A40' },
};

/** Overlaid waves that look like hills. They describe no real terrain. */
function computeHeight(x: number, y: number): number {
  return (
    Math.sin(x * 0.9 + Math.sin(y * 0.7) * 1.4) +
    Math.cos(y * 1.1 + Math.sin(x * 0.53) * 1.7) +
    0.55 * Math.sin(x * 1.9 + y * 1.3) +
    0.22 * Math.cos(x * 3.7 - y * 4.1)
  );
}

interface Props {
  viewport: Viewport;
  size: Size;
  mapType: MapType;
}

/** A texture that moves with the map, so that panning and zooming are visible without tiles. */
export function ContourBackdrop({
  viewport,
  size,
  mapType,
}: Props): ReactElement {
  const { land, line } = PALETTES[mapType];
  // One extra cell on each side keeps the outline of the grid out of view.
  const columnCount = Math.ceil(size.width / CELL_SIZE) + 3;
  const rowCount = Math.ceil(size.height / CELL_SIZE) + 3;
  const waveLengthPx =
    (70 * viewport.scale) / 2 ** Math.round(Math.log2(viewport.scale));
  const toPixel = (cell: number): number => (cell - 1) * CELL_SIZE;

  const heights = Array.from({ length: columnCount * rowCount }, (_, index) =>
    computeHeight(
      (toPixel(index % columnCount) - viewport.x) / waveLengthPx,
      (toPixel(Math.floor(index / columnCount)) - viewport.y) / waveLengthPx,
    ),
  );
  const path = contours()
    .size([columnCount, rowCount])
    .thresholds(THRESHOLDS)(heights)
    .flatMap((contour) => contour.coordinates.flat())
    .map(
      (ring) =>
        `M${ring.map((position) => position.map((cell) => toPixel(cell).toFixed(1))).join('L')}`,
    )
    .join('');

  return (
    <>
      <Rect {...size} fill={land} />
      <Path d={path} fill='none' stroke={line} strokeWidth={1} />
    </>
  );
}
