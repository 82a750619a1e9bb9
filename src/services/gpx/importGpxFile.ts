import type { GpxEntry } from 'domain/gpx/gpxDocument';
import { GpxError } from 'domain/gpx/gpxError';
import { listGpxEntries } from 'domain/gpx/listGpxEntries';
import { readGpx, type ReadOptions } from 'domain/gpx/readGpx';
import type { GpxFiles } from 'services/interfaces/gpxFiles';

const MAX_FILE_SIZE_MB = 50;
const BYTES_PER_MB = 1_000_000;

export type GpxFileReader = Pick<GpxFiles, 'getSizeBytes' | 'readBytes'>;

function throwUnreadable(cause: unknown): never {
  throw new GpxError('unreadable', { cause });
}

/**
 * Lists the rides in the file at `uri`. An oversized file is refused before it is read.
 * @throws GpxError
 */
export async function importGpxFile(
  files: GpxFileReader,
  uri: string,
  options?: ReadOptions,
): Promise<GpxEntry[]> {
  const sizeBytes = await files.getSizeBytes(uri).catch(throwUnreadable);
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new GpxError('tooLarge', {
      values: {
        sizeMb: Math.ceil(sizeBytes / BYTES_PER_MB),
        limitMb: MAX_FILE_SIZE_MB,
      },
    });
  }
  const bytes = await files.readBytes(uri).catch(throwUnreadable);
  return listGpxEntries(await readGpx(bytes, options));
}
