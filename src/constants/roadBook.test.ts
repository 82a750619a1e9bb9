import { measureDistanceM } from 'domain/geometry/geodesy';

import { buildOutlineRoads } from '../../scripts/roads/outlineRoad';
import {
  readPackSources,
  SOURCE_DIRECTORY,
} from '../../scripts/roads/packSource';
import { PACKS, ROADS } from './roadBook';

const MAX_AVERAGE_GRADE = 0.13;
const MAX_STEEP_AVERAGE_GRADE = 0.2;

const packSources = readPackSources(SOURCE_DIRECTORY);
const sourceRoads = buildOutlineRoads(packSources);

const sections = sourceRoads.flatMap(({ id, tags, landmarks }) =>
  landmarks.slice(1).map((to, index) => {
    const from = landmarks[index];
    const lengthM = (to.distanceKm - from.distanceKm) * 1000;
    return {
      label: `${id}: ${from.name} to ${to.name}`,
      lengthM,
      straightLineM: measureDistanceM(from, to),
      grade: Math.abs(to.elevationM - from.elevationM) / lengthM,
      isTaggedSteep: tags.includes('steep'),
    };
  }),
);

const findRoadIds = (predicate) =>
  sourceRoads.filter(predicate).map(({ id }) => id);
const findSectionLabels = (predicate) =>
  sections.filter(predicate).map(({ label }) => label);

describe('the bundled data', () => {
  test('lists the packs of the source', () => {
    expect(PACKS).toEqual(
      packSources.map(({ id, name, order }) => ({ id, name, order })),
    );
  });

  test('equals the source, except for the measurements of a routed line', () => {
    const expectedRoads = sourceRoads.map((outline, index) =>
      ROADS[index]?.lineKind === 'routed'
        ? {
            ...outline,
            lineKind: 'routed',
            lengthKm: expect.any(Number),
            start: expect.any(Object),
            end: expect.any(Object),
            polyline: expect.any(String),
            elevations: expect.any(Array),
            landmarks: outline.landmarks.map((landmark) => ({
              ...landmark,
              distanceKm: expect.any(Number),
            })),
          }
        : outline,
    );

    expect(ROADS).toEqual(expectedRoads);
  });
});

describe('the packs', () => {
  test('are six, of ten roads each', () => {
    expect(packSources.map(({ roads }) => roads.length)).toEqual([
      10, 10, 10, 10, 10, 10,
    ]);
  });

  test.each(packSources)(
    '$name has one free road, listed first',
    ({ roads }) => {
      expect(roads.filter(({ freeInPack }) => freeInPack)).toEqual([roads[0]]);
    },
  );
});

describe('the roads', () => {
  test('include 30 that are popular with cyclists', () => {
    expect(findRoadIds(({ cyclistBusy }) => cyclistBusy)).toHaveLength(30);
  });

  test.each(['id', 'name', 'description'])(
    'each have their own %s',
    (field) => {
      expect(new Set(sourceRoads.map((road) => road[field])).size).toBe(
        sourceRoads.length,
      );
    },
  );

  test('state no figure with a unit, which the unit setting could not convert', () => {
    const figureWithUnit =
      /\d[\s-]?(m|km|mi|ft|mph|metres?|kilometres?|miles?|feet)\b/;

    expect(
      findRoadIds(({ description, season, tolls }) =>
        figureWithUnit.test([description, season, tolls].join(' ')),
      ),
    ).toEqual([]);
  });

  test('are as long as the distance of their last landmark', () => {
    expect(
      findRoadIds(
        ({ lengthKm, landmarks }) =>
          Math.abs(lengthKm - landmarks.at(-1).distanceKm) > 1,
      ),
    ).toEqual([]);
  });

  test('have at least ten landmarks when longer than 100 km', () => {
    expect(
      findRoadIds(
        ({ lengthKm, landmarks }) => lengthKm > 100 && landmarks.length < 10,
      ),
    ).toEqual([]);
  });

  test('end exactly at their start when circular', () => {
    expect(
      findRoadIds(
        ({ start, end, landmarks }) =>
          landmarks[0].name === landmarks.at(-1).name &&
          measureDistanceM(start, end) > 0,
      ),
    ).toEqual([]);
  });
});

describe('the sections between landmarks', () => {
  test('are at least as long as the straight line', () => {
    expect(
      findSectionLabels(
        ({ lengthM, straightLineM }) => lengthM < straightLineM,
      ),
    ).toEqual([]);
  });

  test('have a plausible average grade', () => {
    expect(
      findSectionLabels(
        ({ grade, isTaggedSteep }) =>
          grade > (isTaggedSteep ? MAX_STEEP_AVERAGE_GRADE : MAX_AVERAGE_GRADE),
      ),
    ).toEqual([]);
  });
});
