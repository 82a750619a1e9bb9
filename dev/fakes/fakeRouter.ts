import FlatQueue from 'flatqueue';

import type { Coordinate } from 'domain/geometry/coordinate';
import { measureDistanceM, projectOntoEdge } from 'domain/geometry/geodesy';
import { measureLineLengthM } from 'domain/geometry/line';
import { joinLegs } from 'domain/routing/joinLegs';
import { ProviderError } from 'domain/routing/providerError';
import {
  MAX_REQUEST_POINTS,
  type RequestPoint,
  type RouterRoute,
} from 'domain/routing/routeRequest';
import type { Router } from 'services/interfaces/router';

import {
  type FakeRoad,
  type Junction,
  type RoadNetwork,
} from './fakeRoadLattice';
import { createRoadNetwork } from './fakeRoadNetwork';

const MAX_DISTANCE_M = 2_000_000;
/** No road strays farther than this from the straight line between its junctions. */
const MAX_CHORD_OFFSET_M = 800;
/** Low enough that a route between two landmarks never leaves their road. */
const ROAD_BOOK_COST_FACTOR = 0.15;
const MAX_ROUNDING_OFFSET_M = 1;
const SPEED_MS = 15;
/** Above 1, the search trades the cheapest path for speed on long legs. */
const HEURISTIC_WEIGHT = 1.15;
/** A stop nearer than this to a road vertex lies on it; any other gets an access road. */
const MAX_ON_ROAD_DISTANCE_M = 2;

interface Snap {
  road: FakeRoad;
  vertexIndex: number;
  /** The position of a stop that lies off the road; otherwise empty. */
  accessLine: Coordinate[];
}

/** A junction that the search has reached, and the road that it came by. */
interface Label {
  junction: Junction;
  costM: number;
  previous?: Label;
  road?: FakeRoad;
}

function snapPoint(network: RoadNetwork, point: RequestPoint): Snap {
  const chords = network
    .listRoadsNear(point)
    .map((road) => ({ road, ...projectOntoEdge(point, road.from, road.to) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  let nearest = { road: chords[0].road, vertexIndex: 0, offsetM: Infinity };
  for (const { road, distanceM } of chords) {
    const isOnRoad = nearest.offsetM <= MAX_ROUNDING_OFFSET_M;
    if (isOnRoad || distanceM - MAX_CHORD_OFFSET_M > nearest.offsetM) break;
    const line = network.getLine(road);
    for (let index = 1; index < line.length; index++) {
      const edge = projectOntoEdge(point, line[index - 1], line[index]);
      if (edge.distanceM >= nearest.offsetM) continue;
      const vertexIndex = index - 1 + Math.round(edge.fraction);
      nearest = { road, vertexIndex, offsetM: edge.distanceM };
    }
  }
  const { road, vertexIndex } = nearest;
  const offsetM = measureDistanceM(point, network.getLine(road)[vertexIndex]);
  const needsAccess =
    ['stop', 'viewpoint'].includes(point.role) &&
    offsetM > MAX_ON_ROAD_DISTANCE_M;
  return { road, vertexIndex, accessLine: needsAccess ? [point] : [] };
}

/** The vertices of `line` from one index to another, both included, in either direction. */
function sliceBetween(
  line: Coordinate[],
  fromIndex: number,
  toIndex: number,
): Coordinate[] {
  return fromIndex <= toIndex
    ? line.slice(fromIndex, toIndex + 1)
    : line.slice(toIndex, fromIndex + 1).reverse();
}

/** A* over the junctions. `windingBias` below 0 prefers winding roads. */
function findLeg(
  network: RoadNetwork,
  origin: Snap,
  destination: Snap,
  windingBias: number,
): Coordinate[] {
  const sliceToJunction = (
    { road, vertexIndex }: Snap,
    junction: Junction,
  ): Coordinate[] => {
    const line = network.getLine(road);
    const junctionIndex = junction === road.from ? 0 : line.length - 1;
    return sliceBetween(line, vertexIndex, junctionIndex);
  };
  const destinationLine = network.getLine(destination.road);
  if (origin.road === destination.road) {
    return sliceBetween(
      destinationLine,
      origin.vertexIndex,
      destination.vertexIndex,
    );
  }

  const getCostM = ({ from, to, winding, isRoadBookRoad }: FakeRoad): number =>
    measureDistanceM(from, to) *
    (isRoadBookRoad ? ROAD_BOOK_COST_FACTOR : 1 + windingBias * winding);
  const goal = destinationLine[destination.vertexIndex];
  const queue = new FlatQueue<Label>();
  const enqueueLabel = (label: Label): void =>
    queue.push(
      label,
      label.costM + HEURISTIC_WEIGHT * measureDistanceM(label.junction, goal),
    );
  for (const junction of [origin.road.from, origin.road.to]) {
    const fraction =
      sliceToJunction(origin, junction).length /
      network.getLine(origin.road).length;
    enqueueLabel({ junction, costM: fraction * getCostM(origin.road) });
  }

  const settled = new Set<Junction>();
  let label = queue.pop()!;
  while (
    ![destination.road.from, destination.road.to].includes(label.junction)
  ) {
    if (!settled.has(label.junction)) {
      settled.add(label.junction);
      for (const road of network.listRoads(label.junction)) {
        enqueueLabel({
          junction: road.from === label.junction ? road.to : road.from,
          costM: label.costM + getCostM(road),
          previous: label,
          road,
        });
      }
    }
    label = queue.pop()!;
  }

  const reversedParts = [
    sliceToJunction(destination, label.junction).reverse(),
  ];
  for (; label.road && label.previous; label = label.previous) {
    const line = network.getLine(label.road);
    reversedParts.push(
      label.road.to === label.junction ? line : line.toReversed(),
    );
  }
  reversedParts.push(sliceToJunction(origin, label.junction));
  return reversedParts.reverse().flat();
}

function buildRoute(
  network: RoadNetwork,
  snaps: Snap[],
  windingBias: number,
): RouterRoute {
  const legs = snaps
    .slice(1)
    .map((destination, index) => [
      ...snaps[index].accessLine,
      ...findLeg(network, snaps[index], destination, windingBias),
      ...destination.accessLine,
    ]);
  const distanceM = Math.round(measureLineLengthM(legs.flat()));
  return {
    ...joinLegs(legs),
    distanceM,
    durationS: Math.round(distanceM / SPEED_MS),
  };
}

/**
 * Routes over an invented road network. Like a real router it snaps points to roads, doubles back
 * from a waypoint when that is shortest, and returns alternatives only for two points.
 */
export function createFakeRouter(): Router {
  const network = createRoadNetwork();
  return {
    async route(points, { alternatives, twist }) {
      if (points.length > MAX_REQUEST_POINTS) {
        throw new ProviderError(
          'refused',
          `${points.length} points exceed the limit of ${MAX_REQUEST_POINTS}`,
        );
      }
      if (measureLineLengthM(points) > MAX_DISTANCE_M) {
        throw new ProviderError(
          'tooLong',
          `The points span more than ${MAX_DISTANCE_M} m`,
        );
      }
      const snaps = points.map((point) => snapPoint(network, point));
      const windingBias = 0.8 - 0.2 * twist;
      const biases =
        alternatives && points.length === 2
          ? [windingBias, -0.8, 3]
          : [windingBias];
      return biases
        .map((bias) => buildRoute(network, snaps, bias))
        .filter(
          (route, index, routes) =>
            routes.findIndex(({ polyline }) => polyline === route.polyline) ===
            index,
        );
    },
  };
}
