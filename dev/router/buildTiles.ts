import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { VALHALLA_VERSION } from '@valhallajs/valhallajs';

import { createValhallaConfig } from './valhallaConfig';

const REPOSITORY_ROOT = join(__dirname, '..', '..');
const CACHE_DIRECTORY = join(REPOSITORY_ROOT, '.cache', 'valhalla');
const VALHALLA_COMMAND = join(
  REPOSITORY_ROOT,
  'node_modules',
  '.bin',
  'valhalla',
);

async function getTileDirectory(extractPath: string): Promise<string> {
  const { size, mtimeMs } = await stat(extractPath);
  const fingerprint = createHash('sha256')
    .update([resolve(extractPath), size, mtimeMs, VALHALLA_VERSION].join())
    .digest('hex')
    .slice(0, 12);
  return join(
    CACHE_DIRECTORY,
    `${basename(extractPath, '.osm.pbf')}-${fingerprint}`,
  );
}

/** Returns the directory of the extract's routing tiles, building them unless they are cached. */
export async function buildTiles(extractPath: string): Promise<string> {
  const tileDirectory = await getTileDirectory(extractPath);
  if (existsSync(tileDirectory)) return tileDirectory;

  // The final rename keeps an interrupted build out of the cache.
  await mkdir(dirname(tileDirectory), { recursive: true });
  const buildDirectory = await mkdtemp(`${tileDirectory}-build-`);
  try {
    const configPath = join(buildDirectory, 'valhalla.json');
    await writeFile(
      configPath,
      JSON.stringify(createValhallaConfig(buildDirectory)),
    );
    await promisify(execFile)(VALHALLA_COMMAND, [
      'build_tiles',
      '--config',
      configPath,
      resolve(extractPath),
    ]);
    // Level 2 holds the local roads. The command exits with 0 when the builder crashes on a signal.
    if (!existsSync(join(buildDirectory, '2'))) {
      throw new Error(
        `Valhalla built no tiles from ${extractPath}; expected an OpenStreetMap PBF file with roads`,
      );
    }
    if (!existsSync(tileDirectory)) await rename(buildDirectory, tileDirectory);
  } finally {
    await rm(buildDirectory, { recursive: true, force: true });
  }
  return tileDirectory;
}
