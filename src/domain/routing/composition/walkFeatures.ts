import { normalizeDegrees } from 'domain/geometry/coordinate';

import { JUNCTION_TURN_BEND_M, type RouteFeatures } from '../routeCost';
import { MIN_JUNCTION_TURN_DEGREES } from '../routeQuality';
import type { Arc, Edge, GraphNode, RoadGraph, Walk } from './roadGraph';
import { sumLengthsM } from './walkEdits';

/** Lower than on a finished line, because the router refuses most junction turns this sharp. */
const MIN_U_TURN_DEGREES = 155;

export type MeasureWalk = (walk: Walk) => RouteFeatures;

/** The change of heading from one arc to the next, from 0 to 180 degrees. */
function measureTurnDegrees(arriving: Arc, leaving: Arc): number {
  const difference = Math.abs(leaving.startBearing - arriving.endBearing);
  return difference > 180 ? 360 - difference : difference;
}

/** Returns a function that gives the share of the road outside the longest run that a walk drives in the road's order. */
function createRoadMeasurer(
  roadArcs: readonly Arc[],
): (legs: Walk['legs']) => number {
  if (roadArcs.length === 0) return () => 0;
  const roadM = sumLengthsM(roadArcs);
  const indexesByArc = new Map(roadArcs.map((arc, index) => [arc, index]));
  return (legs) => {
    let longestRunM = 0;
    let runM = 0;
    let lastIndex = -1;
    for (const arc of legs.flat()) {
      const index = indexesByArc.get(arc);
      if (index === undefined) continue;
      runM = (index > lastIndex ? runM : 0) + arc.edge.lengthM;
      longestRunM = Math.max(longestRunM, runM);
      lastIndex = index;
    }
    return 1 - longestRunM / roadM;
  };
}

/** @param roadArcs The arcs of the Road Book road; empty when the plan has none. */
export function createWalkMeasurer(
  { edges }: RoadGraph,
  roadArcs: readonly Arc[],
): MeasureWalk {
  const measureMissedRoadShare = createRoadMeasurer(roadArcs);
  // An edge belongs to the walk being measured when it holds that walk's stamp, so nothing is cleared between walks.
  const stamps = new Uint32Array(edges.length);
  let stamp = 0;

  const measureOverlapM = ({ overlaps }: Edge): number => {
    let overlapM = 0;
    for (const { edge, lengthM } of overlaps) {
      if (stamps[edge.index] === stamp) overlapM += lengthM;
    }
    return overlapM;
  };

  // One pass with no call per feature, because this runs thousands of times without a JIT.
  return ({ start, legs }) => {
    stamp++;
    const origin = start.position;
    let latMoment = 0;
    let lngMoment = 0;
    let distanceM = 0;
    let retracedM = 0;
    let unknownM = 0;
    let declinedM = 0;
    let returnCount = 0;
    let bendM = 0;
    let turnCount = 0;
    let nodeTurnCount = 0;
    let uTurnCount = 0;
    const viewpoints: GraphNode[] = [];

    for (const leg of legs) {
      for (let index = 0; index < leg.length; index++) {
        const arc = leg[index];
        const { edge, from } = arc;
        const { lengthM, line } = edge;
        const middle = line[line.length >> 1];
        latMoment += (middle.lat - origin.lat) * lengthM;
        lngMoment += normalizeDegrees(middle.lng - origin.lng) * lengthM;
        distanceM += lengthM;
        bendM += edge.bendM;
        turnCount += edge.turnCount;
        if (arc.access === 'unknown') unknownM += lengthM;
        else if (arc.access === 'declined') declinedM += lengthM;
        from.stamp = stamp;

        if (stamps[edge.index] === stamp) retracedM += lengthM;
        else {
          stamps[edge.index] = stamp;
          if (edge.overlaps.length > 0) retracedM += measureOverlapM(edge);
          if (arc.to.stamp === stamp) returnCount++;
        }

        if (from.isViewpoint) {
          if (!viewpoints.includes(from)) viewpoints.push(from);
        } else if (index > 0) {
          const turnDegrees = measureTurnDegrees(leg[index - 1], arc);
          if (turnDegrees >= MIN_U_TURN_DEGREES) uTurnCount++;
          else if (turnDegrees >= MIN_JUNCTION_TURN_DEGREES) nodeTurnCount++;
        }
      }
    }

    // The floor of one metre keeps the shares of an empty walk finite.
    const lengthM = Math.max(1, distanceM);
    return {
      distanceM,
      retracedShare: retracedM / lengthM,
      uTurnCount,
      curvatureScore:
        ((bendM + nodeTurnCount * JUNCTION_TURN_BEND_M) * 1000) / lengthM,
      centroid: {
        lat: origin.lat + latMoment / lengthM,
        lng: normalizeDegrees(origin.lng + lngMoment / lengthM),
      },
      viewpointCount: viewpoints.length,
      missedRoadShare: measureMissedRoadShare(legs),
      turnCount: turnCount + nodeTurnCount,
      returnCount,
      unknownAccessShare: unknownM / lengthM,
      declinedAccessShare: declinedM / lengthM,
    };
  };
}
