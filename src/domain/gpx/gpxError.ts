export type GpxFailure =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'notGpx'
  | 'truncated'
  | 'malformed'
  | 'invalidPosition'
  | 'tooManyPaths'
  | 'onlyWaypoints'
  | 'noPath'
  | 'cancelled';

interface GpxErrorOptions extends ErrorOptions {
  /** Values that the user's message for the failure interpolates. */
  values?: Record<string, string | number>;
}

/** The reason why a file was not imported. */
export class GpxError extends Error {
  readonly failure: GpxFailure;
  readonly values: Record<string, string | number>;

  constructor(
    failure: GpxFailure,
    { values = {}, ...options }: GpxErrorOptions = {},
  ) {
    super(`GPX import failed: ${failure} ${JSON.stringify(values)}`, options);
    this.name = 'GpxError';
    this.failure = failure;
    this.values = values;
  }
}
