import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';

import { createThumbnailProjection } from 'components/map/thumbnailProjection';
import type { Coordinate } from 'domain/geometry/coordinate';
import { getPositionAt, type MeasuredLine } from 'domain/geometry/lineMeasure';
import type { Leg } from 'domain/handOff/legs';
import { colors, radius } from 'theme';

const SIZE = 104;
const EDGE_COUNT = 150;
/** The dots would hide a leg that is a smaller share of the route. */
const MIN_SHARE_WITH_STOPS = 0.2;

interface Props {
  line: MeasuredLine;
  /** Without a leg, only the start is marked. */
  leg?: Leg;
}

function samplePositions(
  line: MeasuredLine,
  startM: number,
  endM: number,
): Coordinate[] {
  return Array.from({ length: EDGE_COUNT + 1 }, (_position, index) =>
    getPositionAt(line, startM + ((endM - startM) * index) / EDGE_COUNT),
  );
}

/** The route in grey, with one leg and its stops highlighted. */
export function LegThumbnail({ line, leg }: Props): ReactElement {
  const routePositions = samplePositions(line, 0, line.lengthM);
  const { projectPoint, formatPoints } = createThumbnailProjection(
    routePositions,
    SIZE,
  );
  const start = projectPoint(getPositionAt(line, leg?.startM ?? 0));
  const visibleStops =
    leg && leg.endM - leg.startM >= line.lengthM * MIN_SHARE_WITH_STOPS
      ? leg.stops
      : [];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE}>
        <G fill='none' strokeLinecap='round' strokeLinejoin='round'>
          <Polyline
            points={formatPoints(routePositions)}
            stroke={colors.outline}
            strokeWidth={2.5}
          />
          {leg && (
            <Polyline
              points={formatPoints(samplePositions(line, leg.startM, leg.endM))}
              stroke={colors.primary}
              strokeWidth={3.5}
            />
          )}
        </G>
        {visibleStops
          .map(({ position }) => projectPoint(position))
          .map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={2} fill={colors.textPrimary} />
          ))}
        <Circle
          cx={start.x}
          cy={start.y}
          r={4}
          fill={colors.success}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, backgroundColor: colors.background },
});
