import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { GpxError } from 'domain/gpx/gpxError';
import { createI18n } from 'i18n/createI18n';
import { describeGpxError } from 'services/gpx/describeGpxError';

import { readRecording } from './readRecording';
import { replayFixes } from './replayFixes';

function roundToHundredths(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

function describeError(error: Error): string {
  if (!(error instanceof GpxError)) return error.message;
  const { title, message } = describeGpxError(error, createI18n().t);
  return `${title}. ${message}`;
}

/** Prints the totals that the app would record for the GPX or JSON file at `path`. */
async function replayDrive(path: string): Promise<void> {
  const totals = await replayFixes(await readRecording(await readFile(path)));
  console.log(JSON.stringify(totals, roundToHundredths));
}

const paths = process.argv.slice(2);
if (paths.length === 1) {
  // npm runs scripts in the project root and records the caller's directory in INIT_CWD.
  replayDrive(resolve(process.env.INIT_CWD ?? '.', paths[0])).catch(
    (error: Error) => {
      console.error(`Cannot replay ${paths[0]}: ${describeError(error)}`);
      process.exitCode = 1;
    },
  );
} else {
  console.error('Usage: npm run -s replay:drive -- <file>');
  process.exitCode = 2;
}
