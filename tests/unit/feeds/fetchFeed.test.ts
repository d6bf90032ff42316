import { once } from 'node:events';
import { createServer } from 'node:http';

import { catchFeedError, FeedError } from '@/functions/src/feeds/feedError';
import { fetchFeed } from '@/functions/src/feeds/fetchFeed';

let server;

async function fetchFromServer(handleRequest, options = {}) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return fetchFeed({
    url: `http://127.0.0.1:${server.address().port}`,
    parseBody: JSON.parse,
    ...options,
  });
}

afterEach(() => {
  server?.close();
  server?.closeAllConnections();
});

test('sends a User-Agent that names the app', async () => {
  const headers = await fetchFromServer((request, response) =>
    response.end(JSON.stringify(request.headers))
  );

  expect(headers['user-agent']).toContain('Riseform');
});

test('times out when the server does not respond', async () => {
  await expect(
    fetchFromServer(() => undefined, { timeoutMs: 20 })
  ).rejects.toThrow(/timeout/);
});

test('times out when the body does not end', async () => {
  await expect(
    fetchFromServer((_, response) => response.write('['), { timeoutMs: 50 })
  ).rejects.toThrow(FeedError);
});

test.each([
  ['a closed connection', (request) => request.destroy()],
  ['an empty error body', (_, response) => response.writeHead(502).end()],
  ['HTTP 404', (_, response) => response.writeHead(404).end()],
  ['an HTML page with HTTP 200', (_, response) => response.end('<html>')],
])('throws FeedError on %s', async (_, handleRequest) => {
  await expect(fetchFromServer(handleRequest)).rejects.toThrow(FeedError);
});

test('reads the Retry-After delay', async () => {
  const request = fetchFromServer((_, response) =>
    response.writeHead(429, { 'Retry-After': '2175' }).end()
  );

  await expect(request).rejects.toMatchObject({ retryAfterMs: 2_175_000 });
});

test('catchFeedError rethrows other errors', async () => {
  await expect(catchFeedError(Promise.reject(new TypeError()))).rejects.toThrow(
    TypeError
  );
});
