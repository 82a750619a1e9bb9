import * as fc from 'fast-check';
import { SaxesParser } from 'saxes';

import { decodePath } from 'domain/geometry/polyline';

import { buildRoute } from '../../../test/builders/buildRoute';
import { listGpxEntries } from './listGpxEntries';
import { readGpx } from './readGpx';
import { writeDriveGpx, writeRouteGpx } from './writeGpx';

const DRIVE = { name: 'Night run', startedAt: '2026-07-31T22:30:00.000Z' };
const START_MS = Date.parse('2026-08-01T00:30:00+02:00');

const importEntries = async (xml) =>
  listGpxEntries(await readGpx(Buffer.from(xml)));

/** @param segments Partial track points, one list for each segment. */
function buildTrackPoints(segments) {
  return segments
    .flatMap((points, segmentIndex) =>
      points.map((point) => ({ segmentIndex, ...point })),
    )
    .map((point, index) => ({
      lat: 46,
      lng: 10,
      t: START_MS + index * 1000,
      altM: 500,
      speedMs: 20,
      accM: 5,
      ...point,
    }));
}

const writePoints = (...segments) =>
  writeDriveGpx(DRIVE, buildTrackPoints(segments));

const buildSegmentsArbitrary = (point) =>
  fc.array(fc.array(point, { minLength: 2, maxLength: 8 }), {
    minLength: 1,
    maxLength: 4,
  });
const buildDegreesArbitrary = (limit, scale) =>
  fc
    .integer({ min: -limit * scale, max: limit * scale - 1 })
    .map((units) => units / scale);

describe('a route', () => {
  it('is written as an rte by default and as a trk on request', () => {
    expect(writeRouteGpx(buildRoute(), 'route')).toMatch(/<rte>[^]*<rtept /);
    expect(writeRouteGpx(buildRoute(), 'track')).toMatch(/<trkseg>\n<trkpt /);
  });

  it('keeps its points and gaps through export and import', async () => {
    const coordinate = fc.record({
      lat: buildDegreesArbitrary(90, 1e5),
      lng: buildDegreesArbitrary(180, 1e5),
    });
    await fc.assert(
      fc.asyncProperty(
        buildSegmentsArbitrary(coordinate),
        fc.constantFrom('route', 'track'),
        async (segments, format) => {
          const route = buildRoute({ segments });
          const entries = await importEntries(writeRouteGpx(route, format));
          expect(entries).toHaveLength(1);
          expect(entries[0].distanceM).toBeCloseTo(route.distanceM, 0);
          decodePath(route).forEach((segment, index) => {
            expect(entries[0].segments[index]).toMatchObject(
              segment.map(({ lat, lng }) => ({
                lat: expect.closeTo(lat, 7),
                lng: expect.closeTo(lng, 7),
              })),
            );
          });
        },
      ),
    );
  });

  it.each(['Furka & Grimsel <2>', 'Transfăgărășan 🏍️', '"]]>" &amp;'])(
    'keeps the name %s through export and import',
    async (name) => {
      const [entry] = await importEntries(
        writeRouteGpx(buildRoute({ name }), 'route'),
      );
      expect(entry).toMatchObject({ name, pointCount: 400 });
    },
  );

  it('is well-formed XML with any name', () => {
    const codeUnit = fc
      .oneof(fc.nat(0x7f), fc.nat(0xffff))
      .map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (name) => {
        const xml = writeRouteGpx(buildRoute({ name }), 'route');
        expect(() =>
          new SaxesParser({ xmlns: true }).write(xml).close(),
        ).not.toThrow();
      }),
    );
  });

  it('credits OpenStreetMap only for a line that came from it', () => {
    expect(
      writeRouteGpx(buildRoute({ source: 'generated' }), 'route'),
    ).toContain('OpenStreetMap');
    expect(writeRouteGpx(buildRoute({ source: 'gpx' }), 'route')).not.toContain(
      'OpenStreetMap',
    );
  });
});

describe('a drive', () => {
  it('keeps its positions, times, elevations and segments through export and import', async () => {
    const point = fc.record({
      lat: buildDegreesArbitrary(90, 1e7),
      lng: buildDegreesArbitrary(180, 1e7),
      t: fc.integer({ min: 1e12, max: 2e12 }),
      altM: fc.option(
        fc
          .integer({ min: -4000, max: 60_000 })
          .map((decimeters) => decimeters / 10),
      ),
    });
    await fc.assert(
      fc.asyncProperty(buildSegmentsArbitrary(point), async (segments) => {
        const [entry] = await importEntries(writePoints(...segments));
        expect(entry.segments).toMatchObject(segments);
      }),
    );
  });

  it('has its times in UTC', () => {
    expect(writePoints([{}, { lat: 46.001 }])).toContain(
      '<ele>500.0</ele><time>2026-07-31T22:30:00Z</time>',
    );
  });

  it('has no ele where the altitude is unknown', () => {
    expect(
      writePoints([{ altM: null }, { lat: 46.001, altM: null }]),
    ).not.toContain('<ele>');
  });

  it('has plain decimals for a longitude near zero', () => {
    expect(
      writePoints([
        { lat: 51.5, lng: -0.0000002 },
        { lat: 51.501, lng: 0 },
      ]),
    ).toContain('lon="-0.0000002"');
  });

  it('has -180 for the longitude 180, which the schema excludes', () => {
    expect(writePoints([{ lng: 179.99999999 }, { lng: 179.999 }])).toContain(
      'lon="-180.0000000"',
    );
  });

  it('omits a segment of one point', () => {
    const xml = writePoints([{}], [{ lat: 46.1 }, { lat: 46.101 }]);
    expect(xml.match(/<trkseg>|<trkpt/g)).toEqual([
      '<trkseg>',
      '<trkpt',
      '<trkpt',
    ]);
  });

  it('gives no document when no segment has two points', () => {
    expect(writePoints([{}], [{}])).toBeNull();
  });
});
