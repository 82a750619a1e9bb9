import * as fc from 'fast-check';

import { measureDistanceM } from 'domain/geometry/geodesy';
import { decodePath, encodePolyline } from 'domain/geometry/polyline';

import {
  buildRoute,
  buildWindingLine,
} from '../../../test/builders/buildRoute';
import { VERSION_ONE_PAYLOAD } from '../../../test/fixtures/versionOneLink';
import { encodePayload } from './linkPayload';
import { decodeRouteLink, encodeRouteLink, toSharedRoute } from './routeLink';

const OPENED_AT = '2026-10-01T09:00:00.000Z';

function encodeRoute(overrides) {
  return encodeRouteLink(toSharedRoute(buildRoute(overrides)));
}

function openLink(payload) {
  return decodeRouteLink(payload, OPENED_AT);
}

const coordinate = fc.record({
  lat: fc.integer({ min: -9e6, max: 9e6 }).map((units) => units / 1e5),
  lng: fc.integer({ min: -18e6, max: 18e6 }).map((units) => units / 1e5),
});

const sharedRoute = fc.record({
  name: fc.string({ unit: 'binary', maxLength: 50 }).map((text) => `(${text})`),
  segments: fc.array(fc.array(coordinate, { minLength: 2 }), { minLength: 1 }),
  distanceM: fc.nat(2e9).map((centimeters) => centimeters / 100),
  durationS: fc.option(fc.nat(1e6)),
});

describe('a valid link', () => {
  it('restores the name, the figures and the ends of every segment', () => {
    const getEnds = (line) => [{ ...line[0] }, { ...line.at(-1) }];
    fc.assert(
      fc.property(sharedRoute, ({ segments, ...summary }) => {
        const { route } = openLink(encodeRouteLink({ segments, ...summary }));
        expect(route).toMatchObject({ ...summary, source: 'link' });
        expect(decodePath(route).map(getEnds)).toEqual(segments.map(getEnds));
      }),
    );
  });

  it('is URL-safe and ends in a letter or digit', () => {
    fc.assert(
      fc.property(sharedRoute, (route) => {
        expect(encodeRouteLink(route)).toMatch(/^[\w-]+[A-Za-z\d]$/);
      }),
    );
  });

  it('opens the frozen version 1 link, with its accents, emoji and gap', () => {
    const { route } = openLink(VERSION_ONE_PAYLOAD);
    expect(route).toMatchObject({
      name: 'Transfăgărășan 🏍️',
      distanceM: 9120.5,
      durationS: 780,
      start: { lat: 45.6, lng: 24.61 },
      finish: { lat: 45.67, lng: 24.58 },
      gapIndexes: [3],
    });
  });

  it('keeps the figures of a long route in 500 points', () => {
    const original = buildRoute({ segments: [buildWindingLine(5000)] });
    const { route } = openLink(encodeRouteLink(toSharedRoute(original)));
    expect(decodePath(route).flat()).toHaveLength(500);
    expect(route.distanceM).toBe(original.distanceM);
  });

  it('keeps a hairpin on a long straight road', () => {
    const apex = { lat: 46.2501, lng: 10.001 };
    const line = Array.from({ length: 5000 }, (_, index) =>
      index === 2501 ? apex : { lat: 46 + index / 10_000, lng: 10 },
    );
    const [sharedLine] = decodePath(
      openLink(encodeRoute({ segments: [line] })).route,
    );
    expect(
      sharedLine.filter((vertex) => measureDistanceM(vertex, apex) < 1),
    ).toHaveLength(1);
  });

  it('opens at the largest size that the app writes', () => {
    const segments = Array.from({ length: 400 }, (_, index) => [
      { lat: 80 - index / 7, lng: 170 - index / 3 },
      { lat: -80 + index / 3, lng: -170 + index / 7 },
    ]);
    const route = { name: '\u0001'.repeat(200), distanceM: 1, segments };
    const payload = encodeRouteLink({ ...route, durationS: null });
    expect(openLink(payload).status).toBe('valid');
  });

  it('leaves out a duration of decades', () => {
    expect(
      openLink(encodeRoute({ durationS: 2e9 })).route.durationS,
    ).toBeNull();
  });

  it('has the same id whenever it is opened, and another link has another', () => {
    const { id } = openLink(encodeRoute()).route;
    const later = decodeRouteLink(encodeRoute(), '2027-01-01T00:00:00.000Z');
    expect(later.route.id).toBe(id);
    expect(openLink(encodeRoute({ name: 'Other' })).route.id).not.toBe(id);
  });

  it('does not carry the address of the start', () => {
    const start = { lat: 46, lng: 10, label: '12 Mill Lane' };
    expect(encodeRoute({ start })).toBe(encodeRoute());
  });
});

describe('a damaged link', () => {
  const payload = encodeRoute();

  it('is detected wherever it was cut', () => {
    const statuses = Array.from(
      payload,
      (_, length) => openLink(payload.slice(0, length)).status,
    );
    expect(new Set(statuses)).toEqual(new Set(['damaged']));
  });

  it('is detected whichever character was changed', () => {
    const statuses = Array.from(payload, (character, index) => {
      const replacement = character === 'A' ? 'B' : 'A';
      const altered =
        payload.slice(0, index) + replacement + payload.slice(index + 1);
      return openLink(altered).status;
    });
    expect(new Set(statuses)).toEqual(new Set(['damaged']));
  });

  it('is reported for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(openLink(text).status).toBe('damaged');
      }),
    );
  });

  it('is refused by its length alone when oversized', () => {
    expect(openLink('A'.repeat(16_001)).cause).toContain('exceeds 16000');
  });

  const validContent = {
    name: 'Valley run',
    polyline: encodePolyline(buildWindingLine(4)),
    gapIndexes: [],
    distanceM: 100,
    durationS: 10,
  };
  const outOfRangeLine = [...buildWindingLine(1), { lat: 465, lng: 10 }];

  it.each([
    ['name', { name: ' ' }],
    ['name', { name: 'x'.repeat(121) }],
    ['distanceM', { distanceM: -1 }],
    ['distanceM', { distanceM: 1e12 }],
    ['distanceM', { distanceM: '100' }],
    ['durationS', { durationS: -1 }],
    ['durationS', { durationS: 1e12 }],
    ['out of range', { polyline: encodePolyline(outOfRangeLine) }],
    ['count 1 ', { polyline: encodePolyline(buildWindingLine(1)) }],
    ['count 501', { polyline: encodePolyline(buildWindingLine(501)) }],
    ['not an encoded polyline', { polyline: '1 2 3 4' }],
    ['gapIndexes', { gapIndexes: [4] }],
    ['gapIndexes', { gapIndexes: [2, 1] }],
  ])('is reported despite a valid checksum (%#: %s)', (cause, overrides) => {
    expect(
      openLink(encodePayload(1, { ...validContent, ...overrides })),
    ).toEqual({ status: 'damaged', cause: expect.stringContaining(cause) });
  });
});

it('tells a link from a newer app apart from a damaged one', () => {
  expect(openLink(encodePayload(2, {})).status).toBe('newerVersion');
});
