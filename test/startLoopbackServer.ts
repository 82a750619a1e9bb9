import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/**
 * Starts an HTTP server on 127.0.0.1 that stops after the test.
 * `respond(request)` returns `{ status, body }`, with an object body sent as JSON, or undefined to never answer.
 */
export async function startLoopbackServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: await text(incoming) };
    requests.push(request);
    const response = respond(request);
    if (!response) return;
    const { status = 200, body } = response;
    outgoing
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}
