import type { BoundingBox } from 'domain/geometry/boundingBox';
import type { Coordinate } from 'domain/geometry/coordinate';

export interface BumpSource {
  /**
   * The mapped speed bumps in any of `boxes`.
   * @throws ProviderError also when the result would be incomplete.
   */
  near(
    boxes: readonly BoundingBox[],
    signal?: AbortSignal,
  ): Promise<Coordinate[]>;
}
