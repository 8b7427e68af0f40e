import { once } from 'node:events';
import http from 'node:http';

/**
 * The network between the phone and the server: a loopback proxy that records each request, and can
 * spoil those whose path starts with a given route.
 */
export async function startWire(serverUrl, hasSignal) {
  const faults = new Map();
  const addedHeaders = {};
  const requests = [];

  function forward(request, response) {
    const headers = { ...request.headers, ...addedHeaders, connection: 'close' };
    const onward = http.request(serverUrl + request.url, { method: request.method, headers });
    onward.on('response', (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    onward.on('error', () => response.destroy());
    request.pipe(onward);
  }

  const proxy = http.createServer((request, response) => {
    if (!hasSignal()) return response.destroy();
    const record = { url: request.url, deviceId: request.headers['x-device-id'], outcome: 'open' };
    requests.push(record);
    response.on('close', () => {
      record.outcome = response.writableFinished ? response.statusCode : 'dropped';
    });

    const route = [...faults.keys()].find((start) => request.url.startsWith(start));
    (faults.get(route) ?? forward)(request, response);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requestsTo: (route) => requests.filter(({ url }) => url.startsWith(route)),
    /** The address is only text in a header. */
    claimsAddress: (address) => (addedHeaders['x-forwarded-for'] = address),
    hangs: (route) => faults.set(route, (request) => request.resume()),
    breaks: (route) => faults.set(route, (_request, response) => response.destroy()),
    replies: (route, status, body) =>
      faults.set(route, (_request, response) =>
        response
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(JSON.stringify(body)),
      ),
    dropsOpenRequests: () => proxy.closeAllConnections(),
    recovers: () => faults.clear(),
    stop() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
