import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { Route } from 'domain/routes/route';
import { formatDuration } from 'domain/units/duration';
import type { UnitFormatter } from 'domain/units/unitFormatter';

/** "20 Sep 2026 · Planned" */
export function describeRouteOrigin(
  { createdAt, source }: Pick<Route, 'createdAt' | 'source'>,
  t: TFunction,
): string {
  return `${dayjs(createdAt).format('D MMM YYYY')} · ${t(`library.sources.${source}`)}`;
}

/** "62 km · 1 h 18 min", or only the distance when the duration is unknown. */
export function describeRouteFigures(
  { distanceM, durationS }: Pick<Route, 'distanceM' | 'durationS'>,
  formatter: UnitFormatter,
): string {
  const distance = formatter.formatDistance(distanceM).text;
  return durationS === null
    ? distance
    : `${distance} · ${formatDuration(durationS).text}`;
}
