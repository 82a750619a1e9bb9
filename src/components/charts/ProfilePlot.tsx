import { useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { colors, CURVATURE_COLORS, type ColorToken } from 'theme';

import type { ProfileGeometry } from './profileGeometry';

const HIGHLIGHT_COLOR = CURVATURE_COLORS[3];

export interface ProfileDecorations {
  color?: ColorToken;
  /** Drawn in red over the line. */
  highlightedRange?: readonly [startX: number, endX: number];
  /** A dot on the line. */
  markedX?: number;
  cursorX?: number | null;
}

interface Props extends ProfileDecorations {
  geometry: ProfileGeometry;
  width: number;
  height: number;
  /** The y values that get a horizontal rule. */
  gridValues: number[];
}

function ProfileDot({
  geometry,
  x,
}: {
  geometry: ProfileGeometry;
  x: number;
}): ReactElement {
  return (
    <Circle
      cx={geometry.xScale(x)}
      cy={geometry.yScale(geometry.interpolateY(x))}
      r={5}
      fill={colors.textPrimary}
      stroke={colors.lineCasing}
      strokeWidth={2}
    />
  );
}

export function ProfilePlot({
  geometry,
  width,
  height,
  gridValues,
  color = 'primary',
  highlightedRange,
  markedX,
  cursorX = null,
}: Props): ReactElement {
  const gradientId = useId();
  const { xScale, yScale } = geometry;
  const [left, right] = xScale.range();

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1='0' y1='0' x2='0' y2='1'>
          <Stop offset='0' stopColor={colors[color]} stopOpacity={0.45} />
          <Stop offset='1' stopColor={colors[color]} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {gridValues.map((y) => (
        <Line
          key={y}
          x1={left}
          x2={right}
          y1={yScale(y)}
          y2={yScale(y)}
          stroke={colors.outlineVariant}
          strokeDasharray='2 4'
        />
      ))}
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={geometry.linePath}
        fill='none'
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinejoin='round'
      />
      {highlightedRange && (
        <Path
          d={geometry.createRangePath(highlightedRange[0], highlightedRange[1])}
          fill='none'
          stroke={HIGHLIGHT_COLOR}
          strokeWidth={4}
          strokeLinecap='round'
          strokeLinejoin='round'
        />
      )}
      {markedX !== undefined && <ProfileDot geometry={geometry} x={markedX} />}
      {cursorX !== null && (
        <>
          <Line
            x1={xScale(cursorX)}
            x2={xScale(cursorX)}
            y1={0}
            y2={height}
            stroke={colors.textSecondary}
          />
          <ProfileDot geometry={geometry} x={cursorX} />
        </>
      )}
    </Svg>
  );
}
