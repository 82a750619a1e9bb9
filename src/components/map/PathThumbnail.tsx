import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Icon } from 'components/ui/Icon';
import { computeBoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { splitByCurvature } from 'domain/geometry/curvatureRuns';
import { RADIANS_PER_DEGREE } from 'domain/geometry/geodesy';
import { decodePath, type EncodedPath } from 'domain/geometry/polyline';
import { colors, CURVATURE_COLORS, radius } from 'theme';

/** Share of the thumbnail's side that the path spans. */
const PATH_EXTENT = 0.74;

interface Props {
  /** Already simplified, to about 80 points. */
  path: EncodedPath;
  size?: number;
}

function createProjection(
  coordinates: Coordinate[],
  size: number,
): (coordinate: Coordinate) => string {
  const { south, west, north, east } = computeBoundingBox(coordinates);
  const centerLat = (south + north) / 2;
  const centerLng = (west + east) / 2;
  const lngScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const scale =
    (size * PATH_EXTENT) /
    Math.max(north - south, (east - west) * lngScale, Number.EPSILON);
  return ({ lat, lng }) =>
    `${(size / 2 + (lng - centerLng) * lngScale * scale).toFixed(1)},${(size / 2 - (lat - centerLat) * scale).toFixed(1)}`;
}

export function PathThumbnail({ path, size = 72 }: Props): ReactElement {
  const segments = decodePath(path);
  const runs = segments.flatMap((segment) => splitByCurvature(segment));
  const project = createProjection(segments.flat(), size);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {runs.length === 0 ? (
        <Icon name='location-outline' size={24} color='textSecondary' />
      ) : (
        <Svg width={size} height={size}>
          {runs.map(({ level, coordinates }, index) => (
            <Polyline
              key={index}
              points={coordinates.map(project).join(' ')}
              fill='none'
              stroke={CURVATURE_COLORS[level]}
              strokeWidth={2.5}
              strokeLinecap='round'
              strokeLinejoin='round'
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
});
