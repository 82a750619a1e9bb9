import { resolve } from 'node:path';

import { GpxError } from 'domain/gpx/gpxError';
import { createI18n } from 'i18n/createI18n';
import { describeGpxError } from 'services/gpx/describeGpxError';
import { importGpxFile } from 'services/gpx/importGpxFile';

import { nodeGpxFileReader } from './nodeGpxFileReader';

/** Prints what the app would offer to import from `path`, or the message that it would show. */
async function inspectGpx(path: string): Promise<void> {
  try {
    const entries = await importGpxFile(nodeGpxFileReader, path);
    const summaries = entries.map(({ name, pointCount, distanceM }) => ({
      name,
      pointCount,
      distanceM: Number(distanceM.toFixed(2)),
    }));
    console.log(JSON.stringify(summaries, null, 2));
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    const { title, message } = describeGpxError(error, createI18n().t);
    console.error(`${title}. ${message}`);
    process.exitCode = 1;
  }
}

const paths = process.argv.slice(2);
if (paths.length === 1) {
  // npm runs scripts in the project root and records the caller's directory in INIT_CWD.
  void inspectGpx(resolve(process.env.INIT_CWD ?? '.', paths[0]));
} else {
  console.error('Usage: npm run -s inspect:gpx -- <file>');
  process.exitCode = 2;
}
