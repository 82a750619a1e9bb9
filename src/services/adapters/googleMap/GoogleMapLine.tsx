import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { BoundingBox } from 'domain/geometry/boundingBox';
import { measureDistanceM } from 'domain/geometry/geodesy';
import type { MapLine } from 'services/interfaces/mapView';

import { toLatLng } from './toLatLng';

const DASH_POINTS = 8;
const DASHES_PER_DIAGONAL = 60;

/** Android measures dashes in pixels. iOS measures them in metres, so there they follow the camera box. */
export function computeDashLength({
  south,
  west,
  north,
  east,
}: BoundingBox): number {
  if (Platform.OS === 'android')
    return PixelRatio.getPixelSizeForLayoutSize(DASH_POINTS);
  const diagonalM = measureDistanceM(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
  // A power of two stays the same while the box moves, so the dashes are not rebuilt.
  return 2 ** Math.round(Math.log2(diagonalM / DASHES_PER_DIAGONAL));
}

interface Props extends MapLine {
  dashLength: number;
}

export function GoogleMapLine({
  coordinates,
  color,
  width,
  isDashed,
  dashLength,
  zIndex,
}: Props): ReactElement {
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? [dashLength, dashLength] : undefined}
      // With round caps, Android draws each dash as a dot.
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin='round'
      zIndex={zIndex}
    />
  );
}
