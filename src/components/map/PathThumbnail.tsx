import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { Icon } from 'components/ui/Icon';
import { splitByCurvature } from 'domain/geometry/curvatureRuns';

import { decodePath, type EncodedPath } from 'domain/geometry/polyline';
import { colors, CURVATURE_COLORS, radius } from 'theme';

import { createThumbnailProjection } from './thumbnailProjection';

interface Props {
  /** Already simplified, to about 80 points. */
  path: EncodedPath;
  size?: number;
}

export function PathThumbnail({ path, size = 72 }: Props): ReactElement {
  const segments = decodePath(path);
  const runs = segments.flatMap((segment) => splitByCurvature(segment));
  const { formatPoints } = createThumbnailProjection(segments.flat(), size);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {runs.length === 0 ? (
        <Icon name='location-outline' size={24} color='textSecondary' />
      ) : (
        <Svg width={size} height={size}>
          {runs.map(({ level, coordinates }, index) => (
            <Polyline
              key={index}
              points={formatPoints(coordinates)}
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
