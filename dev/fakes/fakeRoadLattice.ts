import { str as computeCrc32 } from 'crc-32';

import type { Coordinate } from 'domain/geometry/coordinate';
import {
  interpolateCoordinate,
  measureBearing,
  measureDistanceM,
  offsetCoordinate,
} from 'domain/geometry/geodesy';

const CELL_LAT_DEGREES = 0.018;
const CELL_LNG_DEGREES = 0.027;
const JUNCTION_JITTER = 0.6;
const VERTEX_INTERVAL_M = 35;
const MAX_WINDING = 1.15;
const MISSING_ROAD_SHARE = 0.3;

/** Wavelength and greatest amplitude of the sweepers, bends and tight bends that a road sums. */
const BEND_WAVES = [
  { wavelengthM: 2100, amplitudeM: 170, windingExponent: 0.3 },
  { wavelengthM: 760, amplitudeM: 105, windingExponent: 1 },
  { wavelengthM: 290, amplitudeM: 55, windingExponent: 2 },
];

/** Roads meet where they share the same object. */
export type Junction = Coordinate;

export interface FakeRoad {
  from: Junction;
  to: Junction;
  /** 0 for a straight road, 1 for continuous tight bends, and more for hairpins. */
  winding: number;
  isRoadBookRoad?: boolean;
}

export interface RoadNetwork {
  listRoads(junction: Junction): FakeRoad[];
  listRoadsNear(position: Coordinate): FakeRoad[];
  /** The vertices from `road.from` to `road.to`. */
  getLine(road: FakeRoad): Coordinate[];
}

interface RoadLattice extends RoadNetwork {
  getJunctionNear(position: Coordinate): Junction;
}

/** A number in [0, 1) that depends only on `parts`. The sine removes the linearity of the checksum. */
function hashToFraction(...parts: (string | number)[]): number {
  return Math.abs(Math.sin(computeCrc32(parts.join())) * 1e4) % 1;
}

/** The cell of the junction nearest to `position`, jitter aside. */
function locateCell({ lat, lng }: Coordinate): { row: number; column: number } {
  return {
    row: Math.round(lat / CELL_LAT_DEGREES),
    column: Math.round(lng / CELL_LNG_DEGREES),
  };
}

export function drawRoad({ from, to, winding }: FakeRoad): Coordinate[] {
  const chordM = measureDistanceM(from, to);
  const normal = measureBearing(from, to) + 90;
  const stepCount = Math.ceil(chordM / VERTEX_INTERVAL_M);
  const waves = BEND_WAVES.map((wave, index) => ({
    wavelengthM:
      wave.wavelengthM * (0.7 + 0.6 * hashToFraction(index, from.lat, to.lng)),
    amplitudeM: wave.amplitudeM * winding ** wave.windingExponent,
    phase: 2 * Math.PI * hashToFraction(index, to.lat, from.lng),
  }));
  return Array.from({ length: stepCount + 1 }, (_value, step) => {
    if (step === 0 || step === stepCount) return step === 0 ? from : to;
    const fraction = step / stepCount;
    let offsetM = 0;
    for (const { wavelengthM, amplitudeM, phase } of waves) {
      const angle = (2 * Math.PI * fraction * chordM) / wavelengthM + phase;
      // Modulating the phase keeps the bends from repeating.
      offsetM += amplitudeM * Math.sin(angle + Math.sin(angle * 0.37));
    }
    return offsetCoordinate(
      interpolateCoordinate(from, to, fraction),
      normal,
      offsetM * Math.sin(Math.PI * fraction),
    );
  });
}

export function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

/** An endless road network that depends on position alone: jittered junctions joined by winding roads. */
export function createRoadLattice(): RoadLattice {
  const junctions = new Map<string, Junction>();
  const ownedRoads = new Map<Junction, FakeRoad[]>();
  const incidentRoads = new Map<Junction, FakeRoad[]>();
  const lines = new Map<FakeRoad, Coordinate[]>();

  const getJunction = (row: number, column: number): Junction =>
    getOrCreate(junctions, `${row},${column}`, () => {
      const getJitter = (axis: string): number =>
        (hashToFraction(axis, row, column) - 0.5) * JUNCTION_JITTER;
      return {
        lat: (row + getJitter('lat')) * CELL_LAT_DEGREES,
        lng: (column + getJitter('lng')) * CELL_LNG_DEGREES,
      };
    });

  /** Every junction owns a road to the east or to the north, so the network is connected. */
  const listOwnedRoads = (from: Junction): FakeRoad[] =>
    getOrCreate(ownedRoads, from, () => {
      const { row, column } = locateCell(from);
      const layout = hashToFraction('layout', row, column);
      const neighbours = [
        layout > MISSING_ROAD_SHARE && getJunction(row, column + 1),
        layout < 1 - MISSING_ROAD_SHARE && getJunction(row + 1, column),
        hashToFraction('diagonal', row, column) < MISSING_ROAD_SHARE &&
          getJunction(row + 1, column + 1),
      ].filter((neighbour) => neighbour !== false);
      return neighbours.map((to) => ({
        from,
        to,
        winding: hashToFraction('winding', row, column, to.lat) * MAX_WINDING,
      }));
    });

  const listRoadsInBlock = (
    position: Coordinate,
    offsets: number[],
  ): FakeRoad[] => {
    const { row, column } = locateCell(position);
    return offsets.flatMap((rowOffset) =>
      offsets.flatMap((columnOffset) =>
        listOwnedRoads(getJunction(row + rowOffset, column + columnOffset)),
      ),
    );
  };

  return {
    getJunctionNear(position) {
      const { row, column } = locateCell(position);
      return getJunction(row, column);
    },
    listRoads: (junction) =>
      getOrCreate(incidentRoads, junction, () =>
        listRoadsInBlock(junction, [-1, 0]).filter(
          ({ from, to }) => from === junction || to === junction,
        ),
      ),
    listRoadsNear: (position) => listRoadsInBlock(position, [-1, 0, 1]),
    getLine: (road) => getOrCreate(lines, road, () => drawRoad(road)),
  };
}
