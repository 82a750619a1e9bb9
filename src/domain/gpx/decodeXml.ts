import {
  isomorphicDecode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding.js';

const MAX_DECLARATION_BYTES = 256;

/** Omits UTF labels: a declaration that is legible as ASCII is not UTF-16, although .NET says so. */
const LEGACY_ENCODING_PATTERN =
  /<\?xml[^>]*encoding\s*=\s*["'](?!utf)([\w-]+)/i;

/** Decodes by the byte order mark, then by the XML declaration; XML's default is UTF-8. */
export function decodeXml(bytes: Uint8Array): string {
  const head = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES));
  const label = LEGACY_ENCODING_PATTERN.exec(head)?.[1] ?? 'utf-8';
  return legacyHookDecode(bytes, normalizeEncoding(label) ?? 'utf-8');
}
