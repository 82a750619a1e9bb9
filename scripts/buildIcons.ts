import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import { colors } from 'theme/colors';
import { LOGO } from 'theme/logo';

interface MarkStyle {
  /** Share of the image that the mark's own square covers. */
  scale: number;
  background?: string;
  cornerRadius?: number;
  /** One colour for the whole mark. */
  tint?: string;
}

/** Android masks an adaptive icon to about its middle two thirds. */
const ADAPTIVE_SCALE = 0.58;
const BUMP_DOT_SIZE = 12;

function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">${content}</svg>\n`;
}

function drawMark({
  scale,
  background = 'none',
  cornerRadius = 0,
  tint,
}: MarkStyle): string {
  const { size, roadPath, roadWidth, sun } = LOGO;
  const margin = (size * (1 - scale)) / 2;
  return wrapSvg(
    `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}"/>` +
      `<g transform="translate(${margin} ${margin}) scale(${scale})">` +
      `<path d="${roadPath}" fill="none" stroke="${tint ?? colors.primary}" stroke-width="${roadWidth}" stroke-linecap="round"/>` +
      `<circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${tint ?? colors.warning}"/></g>`,
  );
}

function writePng(fileName: string, svg: string, widthPx: number): void {
  writeFileSync(
    `assets/${fileName}`,
    new Resvg(svg, { fitTo: { mode: 'width', value: widthPx } })
      .render()
      .asPng(),
  );
}

writePng(
  'icon.png',
  drawMark({ scale: 0.9, background: colors.primaryContainer }),
  1024,
);
writePng('adaptive-icon.png', drawMark({ scale: ADAPTIVE_SCALE }), 1024);
writePng(
  'monochrome-icon.png',
  drawMark({ scale: ADAPTIVE_SCALE, tint: 'white' }),
  1024,
);
writePng('splash-icon.png', drawMark({ scale: 0.8 }), 1024);
writePng('notification-icon.png', drawMark({ scale: 1.1, tint: 'white' }), 96);
writeFileSync(
  'site/mark.svg',
  drawMark({
    scale: 1,
    background: colors.primaryContainer,
    cornerRadius: LOGO.cornerRadius,
  }),
);

const bumpDot = wrapSvg(
  `<circle cx="50" cy="50" r="40" fill="${colors.textPrimary}" stroke="${colors.lineCasing}" stroke-width="18"/>`,
);
for (const density of [1, 2, 3]) {
  writePng(
    density === 1 ? 'bump-dot.png' : `bump-dot@${density}x.png`,
    bumpDot,
    BUMP_DOT_SIZE * density,
  );
}
