import { computeBoundingBox } from 'domain/geometry/boundingBox';
import { RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';
import type { Landmark } from 'domain/roads/road';

import type { MapMarker } from './AppMap';

/** The space that one caption needs, in points. */
const CAPTION_SIZE = { width: 130, height: 30 };

/**
 * Named markers for as many landmarks as fit without overlap when the whole road fills `viewSize`.
 * The two ends and the highest landmarks come first.
 */
export function createLandmarkMarkers(
  landmarks: Landmark[],
  viewSize: { width: number; height: number },
): MapMarker[] {
  const { south, west, north, east } = computeBoundingBox(landmarks);
  const lngScale = Math.cos(south * RADIANS_PER_DEGREE);
  const roadWidth = (east - west) * lngScale;
  const pointsPerDegree = Math.min(
    viewSize.height / (north - south),
    viewSize.width / roadWidth,
  );
  const captionsOverlap = (first: Landmark, second: Landmark): boolean =>
    Math.abs(first.lat - second.lat) * pointsPerDegree < CAPTION_SIZE.height &&
    Math.abs(first.lng - second.lng) * lngScale * pointsPerDegree <
      CAPTION_SIZE.width;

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

  // Captions stay off the line: beside a road that runs north and south, below one that runs east and west.
  const side = north - south > roadWidth ? 'right' : 'below';
  return selected.map((landmark) => ({
    id: `landmark-${landmarks.indexOf(landmark)}`,
    kind: 'landmark',
    coordinate: landmark,
    label: landmark.name,
    caption: { text: landmark.name, side },
  }));
}
