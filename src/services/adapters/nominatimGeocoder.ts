import { z } from 'zod';

import { coordinateSchema } from 'domain/geometry/coordinate';
import type { Geocoder } from 'services/interfaces/geocoder';

import {
  parseJsonResponse,
  sendRequest,
  type ProviderEndpoint,
} from './httpClient';

const MAX_RESULT_COUNT = 8;

const decimalSchema = z.string().trim().min(1).transform(Number);

const searchResponseSchema = z.array(
  z.object({
    lat: decimalSchema.pipe(coordinateSchema.shape.lat),
    lon: decimalSchema.pipe(coordinateSchema.shape.lng),
    display_name: z.string().min(1),
  }),
);

export function createNominatimGeocoder(endpoint: ProviderEndpoint): Geocoder {
  return {
    async search(text, signal) {
      const query = text.trim();
      if (query === '') return [];

      const parameters = new URLSearchParams({
        q: query,
        format: 'jsonv2',
        limit: String(MAX_RESULT_COUNT),
        'accept-language': 'en',
      });
      const response = await sendRequest(endpoint, {
        path: `/search?${parameters.toString()}`,
        signal,
      });
      return parseJsonResponse(response, searchResponseSchema).map(
        (result) => ({
          lat: result.lat,
          lng: result.lon,
          label: result.display_name,
        }),
      );
    },
  };
}
