import { createGpxParser } from './createGpxParser';
import { decodeXml } from './decodeXml';
import type { GpxDocument } from './gpxDocument';
import { GpxError } from './gpxError';

/** About 50 ms of parsing without a JIT. */
const CHUNK_LENGTH = 128 * 1024;

const CDATA_OR_BARE_AMPERSAND_PATTERN =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!#?\w{1,32};)/g;

export interface ReadOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Awaited between chunks, so that the interface can draw and receive a tap on Cancel. */
  yieldToInterface?: () => Promise<void>;
}

/** Exporters leave `&` unescaped in names and links, where it would consume text up to the next `;`. */
function escapeBareAmpersands(xml: string): string {
  if (!xml.includes('&')) return xml;
  return xml.replace(CDATA_OR_BARE_AMPERSAND_PATTERN, (match) =>
    match === '&' ? '&amp;' : match,
  );
}

/**
 * Reads every track and route of a GPX file, in chunks.
 * @throws GpxError
 */
export async function readGpx(
  bytes: Uint8Array,
  { signal, onProgress, yieldToInterface }: ReadOptions = {},
): Promise<GpxDocument> {
  const text = decodeXml(bytes);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (firstCharacter === undefined) throw new GpxError('empty');
  if (firstCharacter !== '<') throw new GpxError('notGpx');

  // Loggers pad preallocated files after the last tag.
  const xml = escapeBareAmpersands(text.slice(0, text.lastIndexOf('>') + 1));
  const parser = createGpxParser();
  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    if (offset > 0) await yieldToInterface?.();
    if (signal?.aborted) throw new GpxError('cancelled');
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    onProgress?.(Math.min(1, (offset + CHUNK_LENGTH) / xml.length));
  }
  return parser.finish();
}
