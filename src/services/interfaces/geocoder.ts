import type { Point } from 'domain/geometry/coordinate';

export interface Geocoder {
  /**
   * Finds addresses and named locations, the best match first. `label` is the full display name.
   * Call it on submit, never per keystroke.
   * @throws ProviderError
   */
  search(text: string, signal?: AbortSignal): Promise<Required<Point>[]>;
}
