import { computeBoundingBox } from 'domain/geometry/boundingBox';
import { RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';

import type { Landmark } from './road';

/** A map that shows the whole road is about twice as wide as it is high. */
const MAP_ASPECT_RATIO = 2;
/** The size of a caption, as a share of that map's height. */
const CAPTION_SIZE = { width: 0.75, height: 0.2 };

/** The landmarks whose names fit on the map without overlap. The two ends and the highest come first. */
export function selectCaptionedLandmarks(landmarks: Landmark[]): Landmark[] {
  const { south, west, north, east } = computeBoundingBox(landmarks);
  const lngScale = Math.cos(south * RADIANS_PER_DEGREE);
  const mapHeight = Math.max(
    north - south,
    ((east - west) * lngScale) / MAP_ASPECT_RATIO,
  );
  const captionsOverlap = (first: Landmark, second: Landmark): boolean =>
    Math.abs(first.lat - second.lat) < CAPTION_SIZE.height * mapHeight &&
    Math.abs(first.lng - second.lng) * lngScale <
      CAPTION_SIZE.width * mapHeight;

  const byHeight = [...landmarks].sort(
    (first, second) => second.elevationM - first.elevationM,
  );
  const selected: Landmark[] = [];
  for (const landmark of [
    landmarks[0],
    landmarks[landmarks.length - 1],
    ...byHeight,
  ]) {
    if (!selected.some((other) => captionsOverlap(landmark, other)))
      selected.push(landmark);
  }
  return selected;
}
