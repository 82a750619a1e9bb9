import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { ADDRESSES } from 'config/addresses';

import { SOURCE_DIRECTORY } from './roads/packSource';
import { writeRoadBook } from './roads/writeRoadBook';

const BUNDLED_ROADS_PATH = join(__dirname, '../src/constants/roads.json');

/** Usage: npm run build:roads -- [--router <url>] [--output <file>] */
async function buildRoads(): Promise<void> {
  const { values } = parseArgs({
    options: {
      router: { type: 'string', default: ADDRESSES.routerUrl },
      output: { type: 'string', default: BUNDLED_ROADS_PATH },
    },
  });
  await writeRoadBook({
    sourceDirectory: SOURCE_DIRECTORY,
    // npm runs scripts in the project root and records the caller's directory in INIT_CWD.
    outputPath: resolve(process.env.INIT_CWD ?? '.', values.output),
    routerUrl: values.router,
    log: console.log,
  });
}

buildRoads().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
