import { readFile, stat } from 'node:fs/promises';

import type { GpxFileReader } from 'services/gpx/importGpxFile';

/** Lets command-line tools run the app's importer, with a path in place of a URI. */
export const nodeGpxFileReader: GpxFileReader = {
  getSizeBytes: async (path) => (await stat(path)).size,
  readBytes: (path) => readFile(path),
};
