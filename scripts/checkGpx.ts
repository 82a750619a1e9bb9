import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRouteFromGpx } from 'domain/gpx/createRouteFromGpx';
import type { GpxEntry } from 'domain/gpx/gpxDocument';
import { GpxError } from 'domain/gpx/gpxError';
import { writeDriveGpx, writeRouteGpx } from 'domain/gpx/writeGpx';
import { importGpxFile } from 'services/gpx/importGpxFile';

import { nodeGpxFileReader } from './nodeGpxFileReader';

const DISTANCE_TOLERANCE = 0.01;
const CREATED_AT = '2026-09-20T08:00:00.000Z';

interface ManifestEntry {
  file: string;
  waypointCount: number;
  tracks: {
    name: string | null;
    segmentPointCounts: number[];
    lengthM: number;
  }[];
  routes: {
    name: string | null;
    pointCount: number;
    lengthM: number;
    rptPointCount?: number;
    lengthWithRptM?: number;
  }[];
}

type Summary = Omit<GpxEntry, 'segments'>;

/** The manifest does not mark duplicates, so these are the files whose route repeats their track. */
const SAME_RIDE_FILES = [
  'android_gpx_parser_garminbasecampexport.gpx',
  'map_matching_test1.gpx',
  'map_matching_tour_with_loop_utf16le.gpx',
];

function listExpectedEntries({
  file,
  tracks,
  routes,
}: ManifestEntry): Summary[] {
  return [
    ...tracks.map(({ name, segmentPointCounts, lengthM }) => ({
      name,
      pointCount: segmentPointCounts.reduce((sum, count) => sum + count, 0),
      distanceM: lengthM,
    })),
    ...(SAME_RIDE_FILES.includes(file) ? [] : routes).map((route) => ({
      name: route.name,
      pointCount: route.pointCount + (route.rptPointCount ?? 0),
      distanceM: route.lengthWithRptM ?? route.lengthM,
    })),
  ].filter(({ pointCount }) => pointCount > 1);
}

function matchesEntry(actual: Summary, expected: Summary): boolean {
  return (
    // An unnamed path may take the document's name.
    (!expected.name || actual.name === expected.name) &&
    actual.pointCount === expected.pointCount &&
    Math.abs(actual.distanceM - expected.distanceM) <=
      expected.distanceM * DISTANCE_TOLERANCE
  );
}

/** Writes `entry` in each of the app's export formats. */
function writeExports(entry: GpxEntry): (string | null)[] {
  const route = createRouteFromGpx(entry, {
    id: 'route',
    createdAt: CREATED_AT,
    defaultName: 'Route',
  });
  const trackPoints = entry.segments.flatMap((segment, segmentIndex) =>
    segment.map((point, index) => ({
      ...point,
      segmentIndex,
      t: point.t ?? Date.parse(CREATED_AT) + index * 1000,
      speedMs: 20,
      accM: 5,
    })),
  );
  return [
    writeRouteGpx({ ...route, source: 'generated' }, 'route'),
    writeRouteGpx(route, 'track'),
    writeDriveGpx({ name: route.name, startedAt: CREATED_AT }, trackPoints),
  ];
}

function validateXml(xml: string, schemaPath: string): void {
  const { status, stderr, error } = spawnSync(
    'xmllint',
    ['--noout', '--nonet', '--schema', schemaPath, '-'],
    { input: xml, encoding: 'utf8' },
  );
  if (status !== 0) throw error ?? new Error(`Invalid export: ${stderr}`);
}

/** @returns The number of exports that were validated. */
async function checkFile(
  manifestEntry: ManifestEntry,
  dataDirectory: string,
): Promise<number> {
  const expected = listExpectedEntries(manifestEntry);
  const expectedFailure =
    manifestEntry.waypointCount > 0 ? 'onlyWaypoints' : 'noPath';
  const path = join(dataDirectory, 'gpx', manifestEntry.file);
  const entries = await importGpxFile(nodeGpxFileReader, path).catch(
    (error: unknown) => {
      if (error instanceof GpxError && error.failure === expectedFailure)
        return [];
      throw error;
    },
  );

  const isMatch =
    entries.length === expected.length &&
    entries.every((entry, index) => matchesEntry(entry, expected[index]));
  if (!isMatch) {
    const fields = ['name', 'pointCount', 'distanceM'];
    throw new Error(
      `Expected ${JSON.stringify(expected)}, got ${JSON.stringify(entries, fields)}`,
    );
  }

  const documents = entries.flatMap(writeExports).filter((xml) => xml !== null);
  for (const xml of documents)
    validateXml(xml, join(dataDirectory, 'gpx11.xsd'));
  return documents.length;
}

/** Compares each file's import with the manifest, and validates its exports against the schema. */
async function checkGpx(dataDirectory: string): Promise<void> {
  const manifest: ManifestEntry[] = JSON.parse(
    readFileSync(join(dataDirectory, 'gpx', 'manifest.json'), 'utf8'),
  );
  let passCount = 0;
  let exportCount = 0;
  for (const manifestEntry of manifest) {
    try {
      exportCount += await checkFile(manifestEntry, dataDirectory);
      passCount++;
    } catch (error) {
      console.error(`${manifestEntry.file}: ${error}`);
      process.exitCode = 1;
    }
  }
  console.log(
    `${passCount} of ${manifest.length} files match the manifest; ${exportCount} exports are valid GPX 1.1`,
  );
}

void checkGpx(process.argv[2] ?? '../shared/data');
