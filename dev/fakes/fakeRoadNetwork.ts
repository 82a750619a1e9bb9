import ROADS from 'constants/roads.json';
import type { Coordinate } from 'domain/geometry/coordinate';
import { projectOntoEdge } from 'domain/geometry/geodesy';
import { measureLineLengthM } from 'domain/geometry/line';

import {
  createRoadLattice,
  drawRoad,
  getOrCreate,
  type FakeRoad,
  type Junction,
  type RoadNetwork,
} from './fakeRoadLattice';

const MAX_WINDING = 2.2;
const BISECTION_STEP_COUNT = 7;
const SEARCH_RADIUS_M = 2000;
/** No two neighbouring landmarks are this far apart, so a cheap test skips most roads. */
const MAX_SECTION_DEGREES = 2;
const SIDE_ROAD_WINDING = 0.2;

function drawRoadOfLength(road: FakeRoad, lengthM: number): Coordinate[] {
  let low = 0;
  let high = MAX_WINDING;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const winding = (low + high) / 2;
    if (measureLineLengthM(drawRoad({ ...road, winding })) < lengthM)
      low = winding;
    else high = winding;
  }
  return drawRoad({ ...road, winding: (low + high) / 2 });
}

/** The lattice, plus each Road Book road: invented bends between its landmarks that add up to its published length. */
export function createRoadNetwork(): RoadNetwork {
  const lattice = createRoadLattice();
  const addedRoads: FakeRoad[] = [];
  const addedRoadsByJunction = new Map<Junction, FakeRoad[]>();
  const publishedLengthsM = new Map<FakeRoad, number>();
  const lines = new Map<FakeRoad, Coordinate[]>();
  const landmarkJunctions = new Map<string, Junction>();

  const addRoad = (road: FakeRoad): FakeRoad => {
    addedRoads.push(road);
    for (const junction of [road.from, road.to]) {
      getOrCreate(addedRoadsByJunction, junction, () => []).push(road);
    }
    return road;
  };

  /** A side road joins each landmark to the lattice. */
  const getLandmarkJunction = ({ lat, lng }: Coordinate): Junction =>
    getOrCreate(landmarkJunctions, `${lat},${lng}`, () => {
      const from = { lat, lng };
      addRoad({
        from,
        to: lattice.getJunctionNear(from),
        winding: SIDE_ROAD_WINDING,
      });
      return from;
    });

  for (const { landmarks } of ROADS) {
    landmarks.slice(1).forEach((landmark, index) => {
      const road = addRoad({
        from: getLandmarkJunction(landmarks[index]),
        to: getLandmarkJunction(landmark),
        winding: 0,
        isRoadBookRoad: true,
      });
      publishedLengthsM.set(
        road,
        (landmark.distanceKm - landmarks[index].distanceKm) * 1000,
      );
    });
  }

  return {
    listRoads: (junction) =>
      lattice
        .listRoads(junction)
        .concat(addedRoadsByJunction.get(junction) ?? []),
    listRoadsNear: (position) =>
      lattice
        .listRoadsNear(position)
        .concat(
          addedRoads.filter(
            ({ from, to }) =>
              from.lat < position.lat + MAX_SECTION_DEGREES &&
              from.lat > position.lat - MAX_SECTION_DEGREES &&
              projectOntoEdge(position, from, to).distanceM < SEARCH_RADIUS_M,
          ),
        ),
    getLine(road) {
      const lengthM = publishedLengthsM.get(road);
      return lengthM === undefined
        ? lattice.getLine(road)
        : getOrCreate(lines, road, () => drawRoadOfLength(road, lengthM));
    },
  };
}
