import { measureLineLengthM } from 'domain/geometry/line';

import type { Path, RoutedPath } from './path';
import { MAX_REQUEST_POINTS } from './routeRequest';
import type { SearchSession } from './searchSession';
import { removeSpurs } from './spurs';
import { selectTracePoints } from './tracePoints';

/** Asks the router to follow an edited path, so that the line, distance and time are its own and legal for the vehicle. */
export function confirmPath(
  session: SearchSession,
  path: Path,
): Promise<RoutedPath | null> {
  return session.requestCandidate(selectTracePoints(path, MAX_REQUEST_POINTS));
}

/** The path without its spurs, or null when it has none. */
export function findSpurlessPath(path: Path): Path | null {
  const spurlessPath = removeSpurs(path);
  return measureLineLengthM(spurlessPath.line) <
    measureLineLengthM(path.line) - 1
    ? spurlessPath
    : null;
}
