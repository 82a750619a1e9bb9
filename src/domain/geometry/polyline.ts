import { decode, encode } from '@googlemaps/polyline-codec';

import { isValidCoordinate, type Coordinate } from './coordinate';

/** Decimal digits of every polyline that the app stores or shares. */
const STORED_PRECISION = 5;

export function encodePolyline(
  line: readonly Coordinate[],
  precision: number = STORED_PRECISION,
): string {
  return encode(
    line.map(({ lat, lng }) => [lat, lng]),
    precision,
  );
}

/** @throws RangeError when a position is out of range, which a wrong `precision` causes. */
export function decodePolyline(
  polyline: string,
  precision: number = STORED_PRECISION,
): Coordinate[] {
  return decode(polyline, precision).map((position) => {
    // Array destructuring allocates an iterator per position, which is slow without a JIT.
    const coordinate = { lat: position[0], lng: position[1] };
    if (!isValidCoordinate(coordinate)) {
      throw new RangeError(
        `Polyline position ${position} is out of range at precision ${precision}`,
      );
    }
    return coordinate;
  });
}

/** A line that may have gaps, such as a drive with a pause. */
export interface EncodedPath {
  polyline: string;
  /** Index of each vertex that follows a gap. Empty for a continuous line. */
  gapIndexes: number[];
}

export function encodePath(
  segments: readonly (readonly Coordinate[])[],
): EncodedPath {
  let vertexCount = 0;
  const gapIndexes = segments
    .slice(0, -1)
    .map((segment) => (vertexCount += segment.length));
  return { polyline: encodePolyline(segments.flat()), gapIndexes };
}

export function decodePath({
  polyline,
  gapIndexes,
}: EncodedPath): Coordinate[][] {
  const line = decodePolyline(polyline);
  return [0, ...gapIndexes].map((startIndex, index) =>
    line.slice(startIndex, gapIndexes[index]),
  );
}
