import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * The wall-clock time where a drive started, whatever the phone's time zone. For formatting only:
 * the instant is shifted, because Day.js's own `utcOffset` is wrong across a local DST change.
 */
export function toDriveLocalTime(
  isoTime: string,
  utcOffsetMinutes: number,
): Dayjs {
  return dayjs.utc(isoTime).add(utcOffsetMinutes, 'minute');
}

/** @param month YYYY-MM. */
export function parseMonth(month: string): Dayjs {
  return dayjs.utc(month);
}
