import type { TFunction } from 'i18next';

import type { GpxError } from 'domain/gpx/gpxError';

/** The user's message for a failed import: the cause, then the next step. */
export function describeGpxError(
  { failure, values, message }: GpxError,
  t: TFunction,
): { title: string; message: string } {
  return {
    title: t(`gpx.errors.${failure}.title`),
    message: t(`gpx.errors.${failure}.message`, {
      ...values,
      defaultValue: message,
    }),
  };
}
