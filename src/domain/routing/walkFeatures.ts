import type { Arc, GraphNode, RoadGraph, Walk } from './roadGraph';
import { computeCentroid, type RouteFeatures } from './routeCost';

const MIN_TURN_DEGREES = 50;
/** Lower than on a finished line, because the router refuses most junction turns this sharp. */
const MIN_U_TURN_DEGREES = 155;

export type MeasureWalk = (walk: Walk) => RouteFeatures;

/** The change of heading from one arc to the next, from 0 to 180 degrees. */
export function measureTurnDegrees(arriving: Arc, leaving: Arc): number {
  const difference = Math.abs(leaving.startBearing - arriving.endBearing);
  return difference > 180 ? 360 - difference : difference;
}

/** @param roadArcs The arcs of the Road Book road; empty when the plan has none. */
export function createWalkMeasurer(
  { edges }: RoadGraph,
  roadArcs: readonly Arc[],
  needsCentroid: boolean,
): MeasureWalk {
  const roadM = roadArcs.reduce((sumM, { edge }) => sumM + edge.lengthM, 0);
  // An edge belongs to the walk being measured when it holds that walk's stamp, so nothing is cleared between walks.
  const stamps = new Uint32Array(edges.length);
  let stamp = 0;

  return ({ start, legs }) => {
    stamp++;
    let distanceM = 0;
    let retracedM = 0;
    let undrivenM = 0;
    let bendM = 0;
    let turnCount = 0;
    let uTurnCount = 0;
    const viewpoints: GraphNode[] = [];

    for (const leg of legs) {
      for (let index = 0; index < leg.length; index++) {
        const arc = leg[index];
        const { edge, from } = arc;
        const { lengthM, overlaps } = edge;
        distanceM += lengthM;
        bendM += edge.bendM;
        if (!arc.isDriven) undrivenM += lengthM;

        if (stamps[edge.index] === stamp) retracedM += lengthM;
        else {
          for (
            let overlapIndex = 0;
            overlapIndex < overlaps.length;
            overlapIndex++
          ) {
            const overlap = overlaps[overlapIndex];
            if (stamps[overlap.edge.index] === stamp)
              retracedM += overlap.lengthM;
          }
          stamps[edge.index] = stamp;
        }

        if (from.isViewpoint) {
          if (!viewpoints.includes(from)) viewpoints.push(from);
        } else if (index > 0) {
          const turnDegrees = measureTurnDegrees(leg[index - 1], arc);
          if (turnDegrees >= MIN_U_TURN_DEGREES) uTurnCount++;
          else if (turnDegrees >= MIN_TURN_DEGREES) turnCount++;
        }
      }
    }

    let missedRoadM = 0;
    for (const { edge } of roadArcs) {
      if (stamps[edge.index] !== stamp) missedRoadM += edge.lengthM;
    }
    // The floor of one metre keeps the shares of an empty walk finite.
    const lengthM = Math.max(1, distanceM);
    return {
      distanceM,
      retracedShare: retracedM / lengthM,
      uTurnCount,
      curvatureScore: (bendM * 1000) / lengthM,
      centroid: needsCentroid
        ? computeCentroid([
            start.position,
            ...legs.flat().map(({ to }) => to.position),
          ])
        : start.position,
      viewpointCount: viewpoints.length,
      missedRoadShare: missedRoadM / Math.max(1, roadM),
      turnCount,
      undrivenShare: undrivenM / lengthM,
    };
  };
}
