import * as fc from 'fast-check';

import {
  buildGpx,
  buildPoints,
  buildRte,
  buildTrk,
  NORTHWARD_POSITIONS,
} from '../../../test/builders/buildGpx';
import { GpxError } from './gpxError';
import { readGpx } from './readGpx';

const readText = (text, options?) => readGpx(Buffer.from(text), options);
const readTrack = async (text) => (await readText(text)).tracks[0];
const listPositions = (path) =>
  path.segments.flat().map(({ lat, lng }) => [lat, lng]);

async function readFirstPoint(children) {
  const track = await readTrack(
    buildGpx(buildTrk({ segments: [[[46, 10, children]]] })),
  );
  return track.segments[0][0];
}

describe('structure', () => {
  it('keeps segments apart and omits empty ones', async () => {
    const track = await readTrack(
      buildGpx(buildTrk({ segments: [NORTHWARD_POSITIONS, [], [[47, 11]]] })),
    );
    expect(track.segments.map(({ length }) => length)).toEqual([2, 1]);
  });

  it("inserts Garmin's road geometry between route points, whatever its prefix", async () => {
    const geometry = buildPoints('g:rpt', [
      [46.01, 10],
      [46.01, 10.01],
    ]);
    const extension = `<extensions><g:RoutePointExtension>${geometry}</g:RoutePointExtension></extensions>`;
    const { routes } = await readText(
      buildGpx(
        buildRte({
          positions: [
            [46, 10, extension],
            [46, 10.01],
          ],
        }),
      ),
    );
    expect(listPositions(routes[0])).toEqual([
      [46, 10],
      [46.01, 10],
      [46.01, 10.01],
      [46, 10.01],
    ]);
  });

  it.each([
    ['prefixed elements', (xml) => xml.replace(/<(\/?)(?=[a-z])/g, '<$1ns0:')],
    ['no namespace', (xml) => xml.replace(/ xmlns="[^"]*"/, '')],
    ['no declaration', (xml) => xml.replace(/<\?.*\?>/, '')],
    ['whitespace before the declaration', (xml) => `\r\n  ${xml}`],
    ['single quotes', (xml) => xml.replace(/"/g, "'")],
    [
      'lon before lat',
      (xml) => xml.replace(/(lat="\S+") (lon="\S+?")/g, '$2 $1'),
    ],
    ['points outside a segment', (xml) => xml.replace(/<\/?trkseg>/g, '')],
    ['padding after the root', (xml) => xml + '\0'.repeat(50_000)],
    [
      'the remains of a longer file after the root',
      (xml) => `${xml}0"/><trkpt lat="1" lon="1"/></trkseg></trk></gpx>`,
    ],
    [
      'an undeclared extension prefix',
      (xml) =>
        xml.replace(
          '</trk>',
          '<extensions><x:color>red</x:color></extensions></trk>',
        ),
    ],
    [
      'a commented-out point',
      (xml) =>
        xml.replace('</trkseg>', '<!-- <trkpt lat="1" lon="1"/> --></trkseg>'),
    ],
    [
      'a bare ampersand in a link',
      (xml) => xml.replace('<trk>', '<trk><link href="a?b=1&c=2"/>'),
    ],
  ])('reads a file with %s', async (_form, rewrite) => {
    expect(listPositions(await readTrack(rewrite(buildGpx())))).toEqual(
      NORTHWARD_POSITIONS,
    );
  });

  it('reads both documents of a concatenated file', async () => {
    const { tracks } = await readText(buildGpx() + buildGpx());
    expect(tracks).toHaveLength(2);
  });
});

describe('names', () => {
  it.each([
    ['Furka &amp; Grimsel &lt;2&gt; &#233;', 'Furka & Grimsel <2> é'],
    ['<![CDATA[Furka & Grimsel <2>]]>', 'Furka & Grimsel <2>'],
    ['B&B tour', 'B&B tour'],
    ['\n  Two\n  lines\n', 'Two lines'],
    ['Bell\u0007tower', 'Bell tower'],
    [' ', null],
  ])('reads %j as %j', async (name, expectedName) => {
    expect((await readTrack(buildGpx(buildTrk({ name })))).name).toBe(
      expectedName,
    );
  });

  it("does not take a point's or an author's name", async () => {
    const gpx = await readText(
      buildGpx(
        `<metadata><author><name>Author</name></author></metadata>` +
          buildTrk({ segments: [[[46, 10, '<name>Point</name>']]] }),
      ),
    );
    expect([gpx.name, gpx.tracks[0].name]).toEqual([null, null]);
  });

  it('leaves a custom entity unexpanded', async () => {
    const xml = buildGpx(buildTrk({ name: '&custom;' })).replace(
      '<gpx',
      '<!DOCTYPE gpx [<!ENTITY custom "expanded">]><gpx',
    );
    expect((await readTrack(xml)).name).toBe('&custom;');
  });
});

describe('encodings', () => {
  const buildNamedGpx = (encoding) =>
    buildGpx(buildTrk({ name: 'Briançon' }), encoding);
  const utf16Bytes = Buffer.from(`\ufeff${buildNamedGpx('UTF-16')}`, 'utf16le');

  it.each([
    [
      'UTF-8 with a byte order mark',
      Buffer.from(`\ufeff${buildNamedGpx('UTF-8')}`),
    ],
    ['UTF-16LE', utf16Bytes],
    ['UTF-16BE', Buffer.from(utf16Bytes).swap16()],
    ['Latin-1', Buffer.from(buildNamedGpx('ISO-8859-1'), 'latin1')],
    ['UTF-8 that is declared as UTF-16', Buffer.from(buildNamedGpx('utf-16'))],
  ])('decodes %s', async (_encoding, bytes) => {
    expect((await readGpx(bytes)).tracks[0].name).toBe('Briançon');
  });
});

describe('point values', () => {
  it.each([
    ['2026-08-01T00:30:00+02:00', '2026-07-31T22:30:00.000Z'],
    ['2026-08-01T00:30:00-0330', '2026-08-01T04:00:00.000Z'],
    ['2026-08-01T00:30:00', '2026-08-01T00:30:00.000Z'],
    ['\n 2026-08-01 00:30:00.250Z\n', '2026-08-01T00:30:00.250Z'],
  ])('reads the time %j as %s', async (time, expectedTime) => {
    const { t } = await readFirstPoint(`<time>${time}</time>`);
    expect(new Date(t).toISOString()).toBe(expectedTime);
  });

  it.each(['0000-00-00T00:00:00Z', '0001-01-01T00:00:00Z', 'noon', ''])(
    'keeps the point and ignores the time %j',
    async (time) => {
      expect(await readFirstPoint(`<time>${time}</time>`)).toMatchObject({
        lat: 46,
        t: null,
      });
    },
  );

  it.each([
    ['<ele>0</ele>', 0],
    ['<ele>-12,5</ele>', -12.5],
    ['<ele> </ele>', null],
    ['', null],
  ])('reads the elevation %j as %j', async (children, expectedAltM) => {
    expect((await readFirstPoint(children)).altM).toBe(expectedAltM);
  });

  it.each([
    '<speed>12.5</speed>',
    '<extensions><osmand:speed>12.5</osmand:speed></extensions>',
    '<extensions><t:TrackPointExtension><t:speed>12.5</t:speed></t:TrackPointExtension></extensions>',
  ])('reads the speed in %s', async (children) => {
    expect((await readFirstPoint(children)).speedMs).toBe(12.5);
  });

  it('reads a decimal comma and an exponent in a position', async () => {
    const track = await readTrack(
      buildGpx(buildTrk({ segments: [[['46,5', '-2E-7']]] })),
    );
    expect(listPositions(track)).toEqual([[46.5, -0.0000002]]);
  });

  it.each(['91', '', 'NaN', '46.5N'])(
    'refuses the latitude %j and names its line',
    async (latitude) => {
      const xml = buildGpx(
        buildTrk({
          segments: [
            [
              [46, 10],
              [latitude, 10],
            ],
          ],
        }),
      );
      await expect(readText(xml)).rejects.toMatchObject({
        failure: 'invalidPosition',
        values: { lineNumber: 5, latitude, longitude: '10' },
      });
    },
  );
});

describe('refused files', () => {
  it.each([
    ['no bytes', '', 'empty'],
    ['only whitespace', '\ufeff \n', 'empty'],
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe0, 0, 0x10], 'notGpx'],
    [
      'a web page',
      '<!doctype html><html><body>Sign in</body></html>',
      'notGpx',
    ],
    ['KML', '<?xml version="1.0"?><kml><Document/></kml>', 'notGpx'],
    ['a missing end tag', buildGpx().replace('</trkpt>', ''), 'malformed'],
    [
      'a stray end tag between tracks',
      buildGpx(`${buildTrk()}</trk>${buildTrk()}`),
      'malformed',
    ],
    [
      'an unclosed quote',
      buildGpx().replace('lat="46"', 'lat="46'),
      'malformed',
    ],
    ['1,001 tracks', buildGpx(buildTrk().repeat(1001)), 'tooManyPaths'],
  ])('reports %s', async (_description, content, failure) => {
    await expect(readText(content)).rejects.toMatchObject({ failure });
  });

  it('reports a file that is cut at any offset as truncated', async () => {
    const xml = buildGpx(buildTrk({ name: 'A &amp; <![CDATA[B]]>' })).trim();
    for (let length = 1; length < xml.length; length++) {
      await expect(readText(xml.slice(0, length))).rejects.toMatchObject({
        failure: 'truncated',
      });
    }
  });

  it('throws only GpxError, whatever text is inserted', async () => {
    const xml = buildGpx(buildTrk({ name: 'Name' }) + buildRte());
    const fragments = fc.oneof(
      fc.string(),
      fc.constantFrom(
        '<',
        '&',
        '"',
        '</gpx>',
        '<gpx>',
        '<trk>',
        '<![CDATA[',
        '<ele>1</ele>',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.nat(xml.length), fragments, (offset, fragment) =>
        readText(xml.slice(0, offset) + fragment + xml.slice(offset)).then(
          () => true,
          (error) => error instanceof GpxError,
        ),
      ),
    );
  });
});

describe('a file of several chunks', () => {
  const positions = Array.from({ length: 10_000 }, (_, index) => [
    46 + index / 1e5,
    10,
  ]);
  const xml = buildGpx(buildTrk({ segments: [positions] }));

  it('keeps every point', async () => {
    expect(listPositions(await readTrack(xml))).toEqual(positions);
  });

  it('reports rising progress that ends at 1', async () => {
    const fractions = [];
    await readText(xml, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops at the next chunk after cancellation', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn();
    const reading = readText(xml, {
      signal: controller.signal,
      onProgress,
      yieldToInterface: async () => controller.abort(),
    });
    await expect(reading).rejects.toMatchObject({ failure: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
