import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { Actor } from '@valhallajs/valhallajs';
import pLimit from 'p-limit';

import { buildTiles } from './buildTiles';
import { createValhallaConfig } from './valhallaConfig';

const LOOPBACK_ADDRESS = '127.0.0.1';

// The browser preview runs on another port. The server holds only public map data.
const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'POST',
  'Access-Control-Allow-Headers': 'Content-Type, User-Agent',
};

export interface RouterServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Skadi elevation tiles. Without them, /height returns null heights. */
  elevationDirectory?: string;
}

export interface RouterServer {
  baseUrl: string;
  close(): Promise<void>;
}

interface JsonResponse {
  status: number;
  body?: unknown;
}

/** Formats an error of the actor as Valhalla's own HTTP service does. */
function formatError(error: unknown): JsonResponse {
  const {
    code = 499,
    httpCode = 400,
    message,
  } = error as Error & { code?: number; httpCode?: number };
  return {
    status: httpCode,
    body: { error_code: code, error: message, status_code: httpCode },
  };
}

/** Serves Valhalla's `POST /route` and `POST /height` for one OpenStreetMap extract, on loopback only. */
export async function startRouterServer(
  extractPath: string,
  { port = 0, elevationDirectory }: RouterServerOptions = {},
): Promise<RouterServer> {
  const actor = new Actor(
    JSON.stringify(
      createValhallaConfig(await buildTiles(extractPath), elevationDirectory),
    ),
  );
  // An actor serves one request at a time.
  const runExclusively = pLimit(1);

  const handleRequest = async (
    request: IncomingMessage,
  ): Promise<JsonResponse> => {
    const { method, url } = request;
    if (method === 'OPTIONS') return { status: 204 };
    if (method !== 'POST' || (url !== '/route' && url !== '/height')) {
      return {
        status: 404,
        body: { error: 'Expected POST /route or POST /height' },
      };
    }
    const query = await text(request);
    const body = await runExclusively(() =>
      url === '/route' ? actor.route(query) : actor.height(query),
    );
    return { status: 200, body };
  };

  const server = createServer(async (request, response) => {
    const { status, body } = await handleRequest(request).catch(formatError);
    response.writeHead(status, RESPONSE_HEADERS).end(JSON.stringify(body));
  });
  // Closing an idle connection races with a client that is about to reuse it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    baseUrl: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
