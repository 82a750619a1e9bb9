/** @param positions `[lat, lon]` pairs, each with optional child elements as a third item. */
export function buildPoints(element, positions) {
  return positions
    .map(
      ([lat, lon, children = '']) =>
        `<${element} lat="${lat}" lon="${lon}">${children}</${element}>`,
    )
    .join('\n');
}

const buildName = (name) => (name ? `<name>${name}</name>` : '');

/** 1,112 m due north. */
export const NORTHWARD_POSITIONS = [
  [46, 10],
  [46.01, 10],
];

export function buildTrk({ name = '', segments = [NORTHWARD_POSITIONS] } = {}) {
  const segmentElements = segments.map(
    (positions) => `<trkseg>\n${buildPoints('trkpt', positions)}\n</trkseg>`,
  );
  return `<trk>${buildName(name)}${segmentElements.join('')}</trk>`;
}

export function buildRte({ name = '', positions = NORTHWARD_POSITIONS } = {}) {
  return `<rte>${buildName(name)}\n${buildPoints('rtept', positions)}\n</rte>`;
}

export function buildGpx(body = buildTrk(), encoding = 'UTF-8') {
  return `<?xml version="1.0" encoding="${encoding}"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${body}
</gpx>
`;
}
