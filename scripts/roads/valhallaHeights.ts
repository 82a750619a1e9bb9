import { z } from 'zod';

import type { Coordinate } from 'domain/geometry/coordinate';
import {
  parseJsonResponse,
  sendRequest,
  type ProviderEndpoint,
} from 'services/adapters/httpClient';

/**
 * Terrain heights in metres from Valhalla's `POST /height`.
 * @returns null when the server has no elevation tile for one of `positions`.
 * @throws ProviderError
 */
export async function fetchHeights(
  endpoint: ProviderEndpoint,
  positions: readonly Coordinate[],
): Promise<number[] | null> {
  const response = await sendRequest(endpoint, {
    path: '/height',
    content: {
      type: 'application/json',
      body: JSON.stringify({
        shape: positions.map(({ lat, lng }) => ({ lat, lon: lng })),
      }),
    },
  });
  const { height: heights } = parseJsonResponse(
    response,
    z.object({
      height: z.array(z.number().nullable()).length(positions.length),
    }),
  );
  return heights.every((height) => height !== null) ? heights : null;
}
