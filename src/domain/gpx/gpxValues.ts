const ISO_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+-]\d\d):?(\d\d)?)?$/;

/**
 * Accepts the decimal comma that some exporters write under a European locale. It is unambiguous,
 * because GPX has no thousands separator.
 * @returns Null when `text` is not a finite number.
 */
export function parseDecimal(text: string): number | null {
  const value = Number(text);
  // Number() converts blank text to 0.
  if (value === 0) return text.trim() === '' ? null : 0;
  if (Number.isFinite(value)) return value;
  const commaValue = Number(text.replace(',', '.'));
  return Number.isFinite(commaValue) ? commaValue : null;
}

/** Rewrites a time in the one format that `Date.parse` reads alike on every engine. */
function normalizeTime(text: string): string {
  const match = ISO_TIME_PATTERN.exec(text.trim());
  if (!match) return '';
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  return `${date}T${time}${offsetHours}:${offsetMinutes}`;
}

/**
 * Reads a time without a zone as UTC.
 * @returns Epoch milliseconds, or null for an invalid time or a placeholder such as year 0000.
 */
export function parseTime(text: string): number | null {
  const isNormalized = text[10] === 'T' && text.endsWith('Z');
  const timeMs = Date.parse(isNormalized ? text : normalizeTime(text));
  return timeMs >= 0 ? timeMs : null;
}

/** @returns One line of text, or null for a blank name. */
export function parseName(text: string): string | null {
  const lines = text.split(/[\u0000-\u001f]/).map((line) => line.trim());
  return lines.filter(Boolean).join(' ') || null;
}
