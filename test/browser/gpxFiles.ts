import { buildGpx, buildTrk } from '../builders/buildGpx';
import { buildRoadLine } from '../builders/buildRoadLine';
import { LONG_ROUTE_NAME } from './seedRoutes';

/** The first two thirds of a seeded loop, cut into `segmentCount` segments with gaps between. */
export function buildRoadTrk(name, lengthKm, segmentCount = 1) {
  const positions = buildRoadLine(lengthKm, lengthKm).map(({ lat, lng }) => [
    lat,
    lng,
  ]);
  const stride = Math.floor((positions.length * 2) / 3 / segmentCount);
  const segments = Array.from({ length: segmentCount }, (_, index) =>
    positions.slice(index * stride, (index + 0.9) * stride),
  );
  return buildTrk({ name, segments });
}

export const TOUR_GPX = buildGpx(
  buildRoadTrk('Day 1: Chur to Bormio', 240) +
    buildRoadTrk('Day 2: Stelvio and Gavia', 190, 2) +
    buildRoadTrk(LONG_ROUTE_NAME, 310) +
    buildRoadTrk('Wet weather shortcut', 70),
);

/** Presses `buttonName` and answers the browser's file input. */
export async function pickGpxFile(
  { app, page },
  name,
  content,
  buttonName = 'Import GPX',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
