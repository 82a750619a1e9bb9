import type { TFunction } from 'i18next';

import {
  computeBoundingBox,
  padBoundingBox,
  type BoundingBox,
} from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';
import { MAX_RUN_COUNT, splitByCurvature } from 'domain/geometry/curvatureRuns';
import { measureBearing } from 'domain/geometry/geodesy';
import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';
import { simplifySegments } from 'domain/geometry/simplify';
import type { MapLine } from 'services/interfaces/mapView';
import { colors, CURVATURE_COLORS, sizes } from 'theme';

import type { MapMarker } from './AppMap';

/** The casing repeats each vertex, so with its markers the map receives under 2,000 points. */
const MAX_COLORED_VERTEX_COUNT = 950;
const ARROW_COUNT = 6;
/** An arrow points along this share of the line, so that it follows the course that is visible when zoomed out. */
const ARROW_SPAN_FRACTION = 0.008;
const MIN_CAMERA_PADDING_M = 150;

export function computeCameraBox(
  coordinates: readonly Coordinate[],
  paddingM: number = MIN_CAMERA_PADDING_M,
): BoundingBox {
  return padBoundingBox(computeBoundingBox(coordinates), paddingM);
}

function createCasing(id: string, coordinates: Coordinate[]): MapLine {
  return {
    id: `${id}-casing`,
    coordinates,
    color: colors.lineCasing,
    width: sizes.routeCasing,
    zIndex: 1,
  };
}

/** A line of one colour over its casing; nothing for fewer than two positions. */
export function createCasedLine(
  id: string,
  coordinates: Coordinate[],
  color: string = colors.primary,
): MapLine[] {
  if (coordinates.length < 2) return [];
  return [
    createCasing(id, coordinates),
    { id, coordinates, color, width: sizes.routeLine, zIndex: 2 },
  ];
}

/** A dashed line, for a planned or approximate course; nothing for fewer than two positions. */
export function createDashedLine(
  id: string,
  coordinates: Coordinate[],
  color: string = colors.primary,
): MapLine[] {
  if (coordinates.length < 2) return [];
  return [
    {
      id,
      coordinates,
      color,
      width: sizes.routeLine - 1,
      isDashed: true,
      zIndex: 0,
    },
  ];
}

/** Cased lines coloured by curvature, which is measured before the lines are simplified for display. */
export function createCurvatureLines(
  segments: readonly (readonly Coordinate[])[],
): MapLine[] {
  const vertexCount = segments.reduce(
    (count, segment) => count + segment.length,
    0,
  );
  const runs = segments.flatMap((segment, segmentIndex) =>
    splitByCurvature(
      segment,
      (MAX_RUN_COUNT * segment.length) / vertexCount,
    ).map((run) => ({ ...run, segmentIndex })),
  );
  const simplifiedRuns = simplifySegments(
    runs.map((run) => run.coordinates),
    MAX_COLORED_VERTEX_COUNT,
  );
  const casings = segments
    .map((_segment, segmentIndex) =>
      simplifiedRuns
        .filter((_run, index) => runs[index].segmentIndex === segmentIndex)
        .flat(),
    )
    .filter((coordinates) => coordinates.length > 0)
    .map((coordinates, index) => createCasing(`segment-${index}`, coordinates));
  const coloredLines = simplifiedRuns.map((coordinates, index) => ({
    id: `run-${index}`,
    coordinates,
    color: CURVATURE_COLORS[runs[index].level],
    width: sizes.routeLine,
    zIndex: 2,
  }));
  return [...casings, ...coloredLines];
}

/** Evenly spaced arrows, shared among the segments by length. */
export function createDirectionArrows(
  segments: readonly (readonly Coordinate[])[],
): MapMarker[] {
  const lines = segments
    .filter((segment) => segment.length > 1)
    .map(measureLine);
  const totalM = lines.reduce((sumM, line) => sumM + line.lengthM, 0);
  const halfSpanM = (totalM * ARROW_SPAN_FRACTION) / 2;
  return lines.flatMap((line, lineIndex) => {
    const arrowCount = Math.round((ARROW_COUNT * line.lengthM) / totalM);
    return Array.from({ length: arrowCount }, (_, index): MapMarker => {
      const distanceM = ((index + 0.5) * line.lengthM) / arrowCount;
      return {
        id: `arrow-${lineIndex}-${index}`,
        kind: 'arrow',
        coordinate: getPositionAt(line, distanceM),
        rotation: measureBearing(
          getPositionAt(line, distanceM - halfSpanM),
          getPositionAt(line, distanceM + halfSpanM),
        ),
      };
    });
  });
}

interface RoutePoints {
  start: Coordinate | null;
  finish: Coordinate | null;
  via?: Coordinate[];
}

export function createPointMarkers(
  { start, finish, via = [] }: RoutePoints,
  t: TFunction,
): MapMarker[] {
  const markers = via.map((coordinate, index): MapMarker => ({
    id: `pass-through-${index}`,
    kind: 'passThrough',
    coordinate,
    number: index + 1,
    label: t('common.map.passThrough', { number: index + 1 }),
  }));
  if (start)
    markers.push({
      id: 'start',
      kind: 'start',
      coordinate: start,
      label: t('common.map.start'),
    });
  if (finish)
    markers.push({
      id: 'finish',
      kind: 'finish',
      coordinate: finish,
      label: t('common.map.finish'),
    });
  return markers;
}
