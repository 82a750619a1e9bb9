import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM } from 'domain/geometry/geodesy';
import { resampleLine } from 'domain/geometry/line';
import { createLineIndex } from 'domain/geometry/lineIndex';

import type { Path } from './path';
import { ProviderError } from './providerError';
import type { RoutePlan } from './routePlan';
import {
  MAX_REQUEST_POINTS,
  type PointRole,
  type RequestPoint,
} from './routeRequest';
import type { SearchSession } from './searchSession';
import { removeSpurs } from './spurs';
import { selectTracePoints } from './tracePoints';
import { MAX_WAYPOINT_COUNT } from './waypoints';

/** Positions this close are the same place. */
const SAME_PLACE_DISTANCE_M = 100;
/** A landmark farther than this from the road is the end of a branch that belongs to the road. */
const MAX_LANDMARK_OFFSET_M = 1000;
const ROAD_SAMPLE_INTERVAL_M = 100;
const MAX_ROAD_OFFSET_M = 30;
const MAX_MISSED_ROAD_SHARE = 0.05;

/** What every candidate has in common. */
export interface Itinerary {
  /** The start, the points that must be visited in order, and the finish. */
  points: RequestPoint[];
  /** The indexes of the points after which a candidate may make its detour. */
  detourIndexes: number[];
  /** The Road Book road, which every candidate must drive. */
  road: Path | null;
}

function createPoint({ lat, lng }: Coordinate, role: PointRole): RequestPoint {
  return { lat, lng, role };
}

function isSamePlace(first: Coordinate, second: Coordinate): boolean {
  return measureDistanceM(first, second) <= SAME_PLACE_DISTANCE_M;
}

/** Routes through the landmarks, and removes the spurs to those that lie beside the road. */
async function routeRoad(
  session: SearchSession,
  landmarks: readonly Coordinate[],
): Promise<Path> {
  const [path] = await session.requestPaths(
    landmarks.map((landmark) => createPoint(landmark, 'landmark')),
    { twist: 1 },
  );
  if (path.line.length < 2) {
    throw new ProviderError('noRoute', 'All landmarks snap to one position');
  }
  const removeSpursKeeping = (isKept: (index: number) => boolean): Path =>
    removeSpurs({
      line: path.line,
      anchors: path.anchors.filter(
        (_anchor, index) =>
          index === 0 || index === landmarks.length - 1 || isKept(index),
      ),
    });
  const mainLine = createLineIndex(removeSpursKeeping(() => false).line);
  return removeSpursKeeping(
    (index) =>
      mainLine.findEdgesNear(landmarks[index], MAX_LANDMARK_OFFSET_M).length ===
      0,
  );
}

/** Inserts each stop where it adds the least distance, after the stop before it. */
function insertStops(
  points: readonly RequestPoint[],
  stops: readonly RequestPoint[],
): RequestPoint[] {
  const merged = [...points];
  let insertionIndex = 0;
  for (const stop of stops) {
    const getDetourM = (index: number): number =>
      measureDistanceM(merged[index - 1], stop) +
      measureDistanceM(stop, merged[index]) -
      measureDistanceM(merged[index - 1], merged[index]);
    insertionIndex++;
    for (let index = insertionIndex + 1; index < merged.length; index++) {
      if (getDetourM(index) < getDetourM(insertionIndex)) {
        insertionIndex = index;
      }
    }
    merged.splice(insertionIndex, 0, stop);
  }
  return merged;
}

function listRoadPoints(
  { start, finish, via, roadLandmarks }: RoutePlan,
  road: Path,
): RequestPoint[] {
  // A heading would stop the router from turning back for a pass-through point.
  const roadPoints = selectTracePoints(
    road,
    MAX_REQUEST_POINTS - MAX_WAYPOINT_COUNT - via.length - 2,
  ).map((point) => createPoint(point, 'trace'));
  // A start or finish at an end landmark means that end of the road, not the driveway nearest to the landmark.
  const createEndStop = (position: Coordinate): RequestPoint => {
    const endIndex = [0, -1].find((index) =>
      isSamePlace(position, roadLandmarks.at(index)!),
    );
    return createPoint(
      endIndex === undefined ? position : road.line.at(endIndex)!,
      'stop',
    );
  };
  return insertStops(
    [createEndStop(start), ...roadPoints, createEndStop(finish ?? start)],
    via.map((point) => createPoint(point, 'stop')),
  );
}

/** A detour may follow any point, except between the first and the last point of the road. */
function listDetourIndexes(points: readonly RequestPoint[]): number[] {
  const roadStartIndex = points.findIndex(({ role }) => role === 'trace');
  const roadEndIndex = points.findLastIndex(({ role }) => role === 'trace');
  return points
    .slice(0, -1)
    .map((_point, index) => index)
    .filter((index) => index < roadStartIndex || index >= roadEndIndex);
}

export async function planItinerary(
  session: SearchSession,
  plan: RoutePlan,
): Promise<Itinerary> {
  const { start, finish, via, roadLandmarks } = plan;
  const road =
    roadLandmarks.length > 0 ? await routeRoad(session, roadLandmarks) : null;
  const points = road
    ? listRoadPoints(plan, road)
    : [start, ...via, finish ?? start].map((point) =>
        createPoint(point, 'stop'),
      );
  return { points, detourIndexes: listDetourIndexes(points), road };
}

/** False for a plain loop, also one whose finish is its start: the direct route has no length. */
export function hasDirectRoute({ points }: Itinerary): boolean {
  return points.some((point) => !isSamePlace(point, points[0]));
}

/** The share of the Road Book road that the path does not drive in the road's order. */
export function measureMissedRoadShare(
  { road }: Itinerary,
  { line }: Path,
): number {
  if (!road) return 0;
  const lineIndex = createLineIndex(line);
  const samples = resampleLine(road.line, ROAD_SAMPLE_INTERVAL_M);
  let missedCount = 0;
  let reachedEdgeIndex = 0;
  for (const sample of samples) {
    const match = lineIndex
      .findEdgesNear(sample, MAX_ROAD_OFFSET_M)
      .find(({ edgeIndex }) => edgeIndex >= reachedEdgeIndex);
    if (match) reachedEdgeIndex = match.edgeIndex;
    else missedCount++;
  }
  return missedCount / samples.length;
}

export function isFollowingRoad(itinerary: Itinerary, path: Path): boolean {
  return measureMissedRoadShare(itinerary, path) <= MAX_MISSED_ROAD_SHARE;
}
