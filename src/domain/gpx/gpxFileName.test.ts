import * as fc from 'fast-check';

import {
  createGpxFileName,
  extractGpxFileName,
  removeGpxExtension,
} from './gpxFileName';

it.each([
  ['Transfăgărășan 🏍', 'Transfăgărășan 🏍.gpx'],
  ['A470 / A4069: "Black Mountain"', 'A470 A4069 Black Mountain.gpx'],
  ['../../Documents/data', 'Documents data.gpx'],
  ['Nul', '_Nul.gpx'],
  ['???', 'Bendwise.gpx'],
])('names the export of %s as %s', (name, expectedFileName) => {
  expect(createGpxFileName(name)).toBe(expectedFileName);
});

it('gives one visible path component of at most 255 bytes for any name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      (name) => {
        const fileName = createGpxFileName(name);
        expect(fileName).toMatch(/^[^./\\][^/\\]*\.gpx$/);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      },
    ),
  );
});

it.each([
  ['file:///Inbox/Day%201.gpx', 'Day 1.gpx'],
  ['content://example/document/primary%3ADownload%2FTour.GPX', 'Tour.GPX'],
  ['content://example/item/1', null],
  ['file:///Inbox/100%.gpx', null],
])('takes from %s the file name %s', (uri, expectedFileName) => {
  expect(extractGpxFileName(uri)).toBe(expectedFileName);
});

it('removes the extensions that a download adds', () => {
  expect(removeGpxExtension('Day 1.5.GPX.xml')).toBe('Day 1.5');
});
