import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { buf as computeCrc32 } from 'crc-32';

/** A payload is base64url of: CRC-32 of the rest (4 bytes, big-endian), format version (1 byte), UTF-8 JSON. */
const VERSION_OFFSET = 4;
const JSON_OFFSET = 5;

export const LINK_FORMAT_VERSION = 1;

/** The longest payload that the app can write has under 12,000 characters. */
const MAX_PAYLOAD_LENGTH = 16_000;

/** JSON comes last because its closing brace encodes to a letter or digit: chat apps leave a final - or _ out of a link. */
export function encodePayload(version: number, content: unknown): string {
  const json = utf8fromString(JSON.stringify(content));
  const bytes = new Uint8Array(JSON_OFFSET + json.length);
  bytes[VERSION_OFFSET] = version;
  bytes.set(json, JSON_OFFSET);
  const checksum = computeCrc32(bytes.subarray(VERSION_OFFSET));
  new DataView(bytes.buffer).setInt32(0, checksum);
  return toBase64url(bytes);
}

/** @throws When `payload` is oversized, is not base64url or fails its checksum. */
export function decodePayload(payload: string): {
  version: number;
  /** Parses the content. Call it only for a known `version`. */
  readContent: () => unknown;
} {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    throw new RangeError(
      `Payload length ${payload.length} exceeds ${MAX_PAYLOAD_LENGTH}`,
    );
  }
  const bytes = fromBase64url(payload);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getInt32(0) !== computeCrc32(bytes.subarray(VERSION_OFFSET))) {
    throw new Error('Payload checksum does not match its content');
  }
  return {
    version: view.getUint8(VERSION_OFFSET),
    readContent: () => JSON.parse(utf8toString(bytes.subarray(JSON_OFFSET))),
  };
}
