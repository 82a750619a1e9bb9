import { z } from 'zod';

import type { BoundingBox } from 'domain/geometry/boundingBox';
import { coordinateSchema, type Coordinate } from 'domain/geometry/coordinate';
import { getPositionAt, measureLine } from 'domain/geometry/lineMeasure';
import { ProviderError } from 'domain/routing/providerError';
import type { BumpSource } from 'services/interfaces/bumpSource';

import {
  parseJsonResponse,
  sendRequest,
  type ProviderEndpoint,
} from './httpClient';

/** The `traffic_calming` values that raise the road. `yes` may be a chicane, and the count is a minimum. */
const BUMP_VALUES = new Set([
  'bump',
  'hump',
  'table',
  'cushion',
  'mini_bumps',
  'choked_table',
  'dynamic_bump',
]);

/** Under the client's timeout, so that the server stops work that nobody waits for. */
const QUERY_TIMEOUT_S = 12;

const positionShape = {
  lat: coordinateSchema.shape.lat,
  lon: coordinateSchema.shape.lng,
};

const elementShape = {
  id: z.number(),
  tags: z.object({ traffic_calming: z.string() }),
};

const elementSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('node'), ...elementShape, ...positionShape }),
  z.object({
    type: z.literal('way'),
    ...elementShape,
    nodes: z.array(z.number()),
    geometry: z.array(z.object(positionShape)).min(1),
  }),
]);

type OsmElement = z.infer<typeof elementSchema>;

const queryResponseSchema = z.object({
  elements: z.array(elementSchema),
  remark: z.string().optional(),
});

function buildQuery(boxes: readonly BoundingBox[]): string {
  const statements = boxes.map(({ south, west, north, east }) => {
    const bounds = [south, west, north, east]
      .map((degrees) => degrees.toFixed(5))
      .join(',');
    return `node["traffic_calming"](${bounds});way["traffic_calming"]["highway"](${bounds});`;
  });
  return `[out:json][timeout:${QUERY_TIMEOUT_S}];(${statements.join('')});out geom;`;
}

function isBump({ tags }: OsmElement): boolean {
  return tags.traffic_calming
    .split(';')
    .some((value) => BUMP_VALUES.has(value.trim()));
}

/** A way's position is halfway along it: the centre of its bounding box can lie off the road. */
function getElementPosition(element: OsmElement): Coordinate {
  if (element.type === 'node') return { lat: element.lat, lng: element.lon };
  const line = measureLine(
    element.geometry.map(({ lat, lon }) => ({ lat, lng: lon })),
  );
  return getPositionAt(line, line.lengthM / 2);
}

/** One position per bump. A way does not count when one of its own nodes does. */
function extractBumps(elements: readonly OsmElement[]): Coordinate[] {
  const bumps = new Map(
    elements
      .filter(isBump)
      .map((element) => [`${element.type}/${element.id}`, element]),
  );
  return [...bumps.values()]
    .filter(
      (element) =>
        element.type === 'node' ||
        !element.nodes.some((nodeId) => bumps.has(`node/${nodeId}`)),
    )
    .map(getElementPosition);
}

export function createOverpassBumpSource(
  endpoint: ProviderEndpoint,
): BumpSource {
  return {
    async near(boxes, signal) {
      if (boxes.length === 0) return [];

      const response = await sendRequest(endpoint, {
        path: '/api/interpreter',
        content: {
          type: 'application/x-www-form-urlencoded',
          body: new URLSearchParams({ data: buildQuery(boxes) }).toString(),
        },
        signal,
      });
      const { elements, remark } = parseJsonResponse(
        response,
        queryResponseSchema,
      );
      // Overpass reports a timeout or a memory failure with status 200 and partial elements.
      if (remark && /error/i.test(remark)) {
        throw new ProviderError('refused', `Overpass failed: ${remark}`);
      }
      return extractBumps(elements);
    },
  };
}
