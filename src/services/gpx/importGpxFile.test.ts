import { createI18n } from 'i18n/createI18n';

import { createFakeGpxFiles } from '../../../dev/fakes/fakeGpxFiles';
import { buildGpx, buildTrk } from '../../../test/builders/buildGpx';
import { describeGpxError } from './describeGpxError';
import { importGpxFile } from './importGpxFile';

const URI = 'content://example/item/1';

function createFiles(file) {
  const files = createFakeGpxFiles();
  files.controls.filesByUri.set(URI, {
    fileName: '1',
    content: buildGpx(),
    ...file,
  });
  return files;
}

it('imports a file of exactly 50 MB whose URI has no extension', async () => {
  const entries = await importGpxFile(
    createFiles({ sizeBytes: 50_000_000 }),
    URI,
  );
  expect(entries).toMatchObject([{ pointCount: 2 }]);
});

it('refuses a larger file without reading it', async () => {
  const files = createFiles({ sizeBytes: 50_000_001 });
  const readBytes = jest.spyOn(files, 'readBytes');
  await expect(importGpxFile(files, URI)).rejects.toMatchObject({
    failure: 'tooLarge',
    values: { sizeMb: 51, limitMb: 50 },
  });
  expect(readBytes).not.toHaveBeenCalled();
});

it('reports a missing file as unreadable', async () => {
  await expect(importGpxFile(createFakeGpxFiles(), URI)).rejects.toMatchObject({
    failure: 'unreadable',
  });
});

it('quotes an invalid position and its line in the message', async () => {
  const content = buildGpx(buildTrk({ segments: [[[91, 10]]] }));
  const error = await importGpxFile(createFiles({ content }), URI).catch(
    (cause) => cause,
  );
  expect(describeGpxError(error, createI18n().t).message).toContain(
    'Line 4 gives latitude “91” and longitude “10”',
  );
});
