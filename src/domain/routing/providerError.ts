export type ProviderFailure =
  | 'offline'
  | 'timeout'
  | 'refused'
  | 'rateLimited'
  | 'invalidResponse'
  | 'noRoadNearPoint'
  | 'noRoute'
  | 'tooLong';

/** A failure of the router, the geocoder or the bump source. */
export class ProviderError extends Error {
  readonly failure: ProviderFailure;

  constructor(
    failure: ProviderFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ProviderError';
    this.failure = failure;
  }
}
