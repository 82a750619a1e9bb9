import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { stringify } from 'yaml';

import { buildPackSource } from '../../test/builders/buildRoadSource';
import { startLoopbackServer } from '../../test/startLoopbackServer';
import { writeRoadBook } from './writeRoadBook';

let options;

beforeEach(() => {
  const sourceDirectory = mkdtempSync(join(tmpdir(), 'roadbook-'));
  writeFileSync(
    join(sourceDirectory, 'a.yaml'),
    stringify(buildPackSource({ id: 'second', order: 2 })),
  );
  writeFileSync(
    join(sourceDirectory, 'b.yaml'),
    stringify(buildPackSource({ id: 'first', order: 1 })),
  );
  options = {
    sourceDirectory,
    outputPath: join(sourceDirectory, 'roads.json'),
    routerUrl: '',
    log: jest.fn(),
  };
});

afterEach(() => rmSync(options.sourceDirectory, { recursive: true }));

describe('writeRoadBook', () => {
  test('writes outlines in pack order without a router', async () => {
    await writeRoadBook(options);

    expect(JSON.parse(readFileSync(options.outputPath, 'utf8'))).toMatchObject([
      { packId: 'first', lineKind: 'outline' },
      { packId: 'second', lineKind: 'outline' },
    ]);
  });

  test('logs how many landmarks have each kind of check', async () => {
    await writeRoadBook(options);

    expect(options.log).toHaveBeenCalledWith(
      '12 landmarks, checked against: osm 0, geonames 0, published 0, none 12',
    );
  });

  test('leaves the previous output when the router fails', async () => {
    const { baseUrl } = await startLoopbackServer(() => ({
      status: 500,
      body: '',
    }));
    writeFileSync(options.outputPath, 'previous');

    await expect(
      writeRoadBook({ ...options, routerUrl: baseUrl }),
    ).rejects.toThrow('HTTP status 500');
    expect(readFileSync(options.outputPath, 'utf8')).toBe('previous');
  });
});
