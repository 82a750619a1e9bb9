/** At 4 UTF-8 bytes each, this stays under the file systems' limit of 255 bytes. */
const MAX_STEM_CODE_POINT_COUNT = 60;
const DEFAULT_STEM = 'Bendwise';
/** Characters that a phone, a navigator's FAT storage or a URI cannot hold in a name. */
const RESERVED_CHARACTER_PATTERN =
  /[\s\u0000-\u001f\u007f-\u009f/\\:*?"<>|%#^`[\]{}]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A file name for an export, which keeps as much of the user's `name` as is safe. */
export function createGpxFileName(name: string): string {
  const safeName = name
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+/, '');
  const stem = Array.from(safeName)
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '');
  const prefix = WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? '_' : '';
  return `${prefix}${stem || DEFAULT_STEM}.gpx`;
}

/** @returns The file's name, or null when `uri` is opaque, as most Android content URIs are. */
export function extractGpxFileName(uri: string): string | null {
  try {
    return /[^/:]+\.gpx$/i.exec(decodeURIComponent(uri))?.[0] ?? null;
  } catch {
    // A malformed percent escape costs only the name; the file may still be readable.
    return null;
  }
}

/** The name for a ride whose file gives it none. */
export function removeGpxExtension(fileName: string): string {
  return fileName.replace(/(\.(gpx|xml|txt))+$/i, '').trim();
}
