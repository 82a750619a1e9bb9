import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

export interface ProfilePoint {
  x: number;
  y: number;
}

export interface ProfileLayout {
  width: number;
  height: number;
  /** The y axis covers at least this much, so that a flat profile looks flat. */
  minYSpan: number;
  isZeroBased: boolean;
  /** The x axis. Defaults to the extent of the points. */
  xRange?: readonly [startX: number, endX: number];
}

export interface ProfileGeometry {
  linePath: string;
  areaPath: string;
  /** Clamped, so `invert` maps any offset into the profile. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  minY: number;
  maxY: number;
  /** The y value of the profile at `x`. */
  interpolateY(x: number): number;
  /** The part of the line between two x values. */
  createRangePath(startX: number, endX: number): string;
}

/** Leaves room for a dot on the line. */
const PLOT_INSET = 7;

/** @param points At least two, by increasing x. */
export function createProfileGeometry(
  points: readonly ProfilePoint[],
  { width, height, minYSpan, isZeroBased, xRange }: ProfileLayout,
): ProfileGeometry {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const minY = yValues.reduce(
    (min, y) => Math.min(min, y),
    isZeroBased ? 0 : Infinity,
  );
  const maxY = yValues.reduce((max, y) => Math.max(max, y), minY + minYSpan);

  const xScale = scaleLinear(
    xRange ?? [xValues[0], xValues[xValues.length - 1]],
    [PLOT_INSET, width - PLOT_INSET],
  ).clamp(true);
  const yScale = scaleLinear([minY, maxY], [height - PLOT_INSET, PLOT_INSET]);
  const interpolateY = scaleLinear(xValues, yValues).clamp(true);
  const projectX = ({ x }: ProfilePoint): number => xScale(x);
  const projectY = ({ y }: ProfilePoint): number => yScale(y);
  const createLinePath = line(projectX, projectY);

  return {
    linePath: createLinePath(points) ?? '',
    areaPath: area(projectX, height, projectY)(points) ?? '',
    xScale,
    yScale,
    minY,
    maxY,
    interpolateY,
    createRangePath: (startX, endX) =>
      createLinePath([
        { x: startX, y: interpolateY(startX) },
        ...points.filter(({ x }) => x > startX && x < endX),
        { x: endX, y: interpolateY(endX) },
      ]) ?? '',
  };
}
