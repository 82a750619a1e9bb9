import type { Coordinate } from 'domain/geometry/coordinate';
import { decodePath } from 'domain/geometry/polyline';
import type { Drive, TrackPoint } from 'domain/recording/drive';
import { splitIntoSegments } from 'domain/recording/trackSegments';
import { isGeneratedSource } from 'domain/routes/isGeneratedSource';
import type { Route } from 'domain/routes/route';

import { dropShortSegments } from './dropShortSegments';
import { GAP_ELEMENT } from './gpxFormat';

/** `route` writes an `rte`, which a device may recalculate; `track` writes a `trk`, which it draws as is. */
export type RouteExportFormat = 'route' | 'track';

const COORDINATE_DECIMAL_COUNT = 7;
const BATCH_POINT_COUNT = 500;
const GAP_EXTENSION = `<extensions><${GAP_ELEMENT} xmlns="urn:bendwise:gpx:1"/></extensions>`;
const OPENSTREETMAP_COPYRIGHT =
  '<copyright author="OpenStreetMap contributors"><license>https://www.openstreetmap.org/copyright</license></copyright>';
/** Captures a surrogate pair, which is valid, so that only unpaired surrogates are removed. */
const NON_XML_CHARACTER_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd]/g;

function formatName(name: string): string {
  const text = name
    .replace(NON_XML_CHARACTER_PATTERN, '$1')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<name>${text}</name>`;
}

function formatTime(time: number | string): string {
  return `<time>${new Date(time).toISOString().replace('.000', '')}</time>`;
}

function formatPoint(
  element: 'rtept' | 'trkpt',
  { lat, lng }: Coordinate,
  children: string = '',
): string {
  // toFixed writes no exponent and no locale's separator.
  const latText = lat.toFixed(COORDINATE_DECIMAL_COUNT);
  const lngText = lng.toFixed(COORDINATE_DECIMAL_COUNT);
  // The schema's longitude range excludes 180.
  const lngSign = lngText.startsWith('180.') ? '-' : '';
  const tag = `<${element} lat="${latText}" lon="${lngSign}${lngText}"`;
  return children === '' ? `${tag}/>` : `${tag}>${children}</${element}>`;
}

/** Joins in batches, so that the many short strings are collected young and the time stays linear. */
function joinPointLines<Vertex>(
  points: Vertex[],
  formatLine: (point: Vertex) => string,
): string {
  const batches: string[] = [];
  for (let index = 0; index < points.length; index += BATCH_POINT_COUNT) {
    batches.push(
      points
        .slice(index, index + BATCH_POINT_COUNT)
        .map(formatLine)
        .join('\n'),
    );
  }
  return batches.join('\n');
}

function formatTrack<Vertex extends Coordinate>(
  name: string,
  segments: Vertex[][],
  formatChildren?: (point: Vertex) => string,
): string {
  const lines = segments.flatMap((segment) => [
    '<trkseg>',
    joinPointLines(segment, (point) =>
      formatPoint('trkpt', point, formatChildren?.(point)),
    ),
    '</trkseg>',
  ]);
  return ['<trk>', formatName(name), ...lines, '</trk>'].join('\n');
}

/** An `rte` has no segments, so an extension marks each gap; other apps navigate across it. */
function formatRoute(name: string, segments: Coordinate[][]): string {
  const lines = segments.map((segment, segmentIndex) =>
    joinPointLines(segment, (point) => {
      const followsGap = segmentIndex > 0 && point === segment[0];
      return formatPoint('rtept', point, followsGap ? GAP_EXTENSION : '');
    }),
  );
  return ['<rte>', formatName(name), ...lines, '</rte>'].join('\n');
}

function formatDocument(metadata: string[], body: string): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Bendwise" xmlns="http://www.topografix.com/GPX/1/1" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">',
    `<metadata>${metadata.join('')}</metadata>`,
    body,
    '</gpx>\n',
  ].join('\n');
}

/** @returns A GPX 1.1 document, or null when no segment has two points. */
export function writeRouteGpx(
  route: Route,
  format: RouteExportFormat,
): string | null {
  const segments = dropShortSegments(decodePath(route));
  if (segments.length === 0) return null;
  const isFromOpenStreetMap = isGeneratedSource(route.source);
  return formatDocument(
    [
      formatName(route.name),
      isFromOpenStreetMap ? OPENSTREETMAP_COPYRIGHT : '',
      formatTime(route.createdAt),
    ],
    format === 'route'
      ? formatRoute(route.name, segments)
      : formatTrack(route.name, segments),
  );
}

function formatElevationAndTime({ altM, t }: TrackPoint): string {
  const elevation = altM === null ? '' : `<ele>${altM.toFixed(1)}</ele>`;
  return elevation + formatTime(t);
}

/**
 * @param points In time order.
 * @returns A GPX 1.1 document, or null when no segment has two points.
 */
export function writeDriveGpx(
  { name, startedAt }: Pick<Drive, 'name' | 'startedAt'>,
  points: readonly TrackPoint[],
): string | null {
  const segments = dropShortSegments(splitIntoSegments(points));
  if (segments.length === 0) return null;
  return formatDocument(
    [formatName(name), formatTime(startedAt)],
    formatTrack(name, segments, formatElevationAndTime),
  );
}
