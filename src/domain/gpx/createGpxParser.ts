import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { isValidCoordinate } from 'domain/geometry/coordinate';

import { resolveRole, type ElementRole } from './elementRoles';
import type { GpxDocument, GpxPath, GpxPoint } from './gpxDocument';
import { GpxError } from './gpxError';
import { parseDecimal, parseName, parseTime } from './gpxValues';

const MAX_PATH_COUNT = 1000;
const MAX_TOLERATED_ERROR_COUNT = 10_000;
const MAX_QUOTED_VALUE_LENGTH = 24;

/** Faults in text that exporters commit and that cannot move or drop a point. */
const TOLERATED_ERROR_PATTERN =
  /undefined entity|character entity|disallowed character\.|malformed comment|in char data/;

/** Fatal outside the root too: a mismatched end tag that has closed the root, and HTML's `<!doctype`. */
const FATAL_ERROR_PATTERN = /unexpected close tag|incorrect syntax/;

export interface GpxParser {
  write(chunk: string): void;
  finish(): GpxDocument;
}

/**
 * A streaming GPX 1.0 and 1.1 parser. It ignores namespaces, because exporters omit their
 * declarations, and it never expands an entity that a DTD defines. Both methods throw GpxError.
 */
export function createGpxParser(): GpxParser {
  // Fragment mode accepts concatenated documents.
  const tokenizer = new SaxesParser({ fragment: true, xmlns: false });
  const gpx: GpxDocument = {
    name: null,
    tracks: [],
    routes: [],
    waypointCount: 0,
  };
  const roles: ElementRole[] = ['document'];
  let hasRoot = false;
  let errorCount = 0;
  let path: GpxPath;
  let segment: GpxPoint[] = [];
  let point: GpxPoint;
  let text = '';

  function startPath(paths: GpxPath[]): void {
    if (gpx.tracks.length + gpx.routes.length === MAX_PATH_COUNT) {
      throw new GpxError('tooManyPaths', { values: { limit: MAX_PATH_COUNT } });
    }
    path = { name: null, segments: [] };
    paths.push(path);
  }

  function endSegment(): void {
    if (segment.length > 0) path.segments.push(segment);
    segment = [];
  }

  function addPoint({ lat = '', lon = '' }: Record<string, string>): void {
    point = {
      lat: parseDecimal(lat) ?? NaN,
      lng: parseDecimal(lon) ?? NaN,
      t: null,
      altM: null,
      speedMs: null,
    };
    if (!isValidCoordinate(point)) {
      throw new GpxError('invalidPosition', {
        values: {
          lineNumber: tokenizer.line,
          latitude: lat.slice(0, MAX_QUOTED_VALUE_LENGTH),
          longitude: lon.slice(0, MAX_QUOTED_VALUE_LENGTH),
        },
      });
    }
    segment.push(point);
  }

  function openElement({ name, attributes }: SaxesTagPlain): void {
    const role = resolveRole(roles[roles.length - 1], name);
    roles.push(role);
    text = '';
    switch (role) {
      case 'point':
        return addPoint(attributes);
      case 'track':
        return startPath(gpx.tracks);
      case 'route':
        return startPath(gpx.routes);
      case 'gpx':
        hasRoot = true;
        return;
      case 'ignored':
        if (!hasRoot) throw new GpxError('notGpx');
    }
  }

  function closeElement(): void {
    switch (roles.pop()) {
      case 'elevation':
        point.altM = parseDecimal(text);
        break;
      case 'time':
        point.t = parseTime(text);
        break;
      case 'speed':
        point.speedMs = parseDecimal(text);
        break;
      case 'gap':
        segment.pop();
        endSegment();
        segment.push(point);
        break;
      case 'segment':
      case 'track':
      case 'route':
        endSegment();
        break;
      case 'pathName':
        path.name ??= parseName(text);
        break;
      case 'documentName':
        gpx.name ??= parseName(text);
        break;
      case 'waypoint':
        gpx.waypointCount++;
    }
  }

  function appendText(value: string): void {
    text += value;
  }

  const isInsideRoot = (): boolean => roles[1] === 'gpx';

  function handleError(error: Error): void {
    // Outside the root are misplaced declarations and the remains of an overwritten file.
    const isTolerated = isInsideRoot()
      ? TOLERATED_ERROR_PATTERN.test(error.message)
      : !FATAL_ERROR_PATTERN.test(error.message);
    if (isTolerated && ++errorCount <= MAX_TOLERATED_ERROR_COUNT) return;
    throw new GpxError(hasRoot ? 'malformed' : 'notGpx', {
      cause: error,
      values: { lineNumber: tokenizer.line },
    });
  }

  tokenizer.on('opentag', openElement);
  tokenizer.on('closetag', closeElement);
  tokenizer.on('text', appendText);
  tokenizer.on('cdata', appendText);
  tokenizer.on('error', handleError);

  return {
    write(chunk) {
      tokenizer.write(chunk);
    },
    finish() {
      if (!hasRoot || isInsideRoot()) throw new GpxError('truncated');
      return gpx;
    },
  };
}
