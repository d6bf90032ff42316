import { once } from 'node:events';
import { createServer } from 'node:http';

const PAGE_SIZE = 2;
const TAXA = [
  { id: 7, name: 'Ephemerellidae' },
  { id: 8, name: 'Ephemeroptera' },
];

export function createPhoto(id, licenseCode = 'cc-by', extension = 'jpg') {
  return {
    id,
    url: `http://127.0.0.1/photos/${id}/square.${extension}?1545000000`,
    license_code: licenseCode,
    attribution: '(c) observer, some rights reserved (CC BY)',
  };
}

export function createObservation(id, photos = [createPhoto(id)]) {
  return { id, user: { login: 'observer' }, photos };
}

/**
 * Serves the API's `taxa` and `observations` and the bucket's `photos` on
 * loopback. `overrides` maps a path to the `{ status, body }` to send instead.
 */
export async function startMockINaturalist(photoBytes) {
  const mock = { observations: [], overrides: {}, requestUrls: [] };

  function getBody({ pathname, searchParams }) {
    if (pathname === '/taxa') return JSON.stringify({ results: TAXA });
    if (pathname !== '/observations') return photoBytes;
    const idBelow = Number(searchParams.get('id_below') ?? Infinity);
    const results = mock.observations
      .filter(({ id }) => id < idBelow)
      .sort((left, right) => right.id - left.id);
    return JSON.stringify({ results: results.slice(0, PAGE_SIZE) });
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    mock.requestUrls.push(url);
    const { status, body } = mock.overrides[url.pathname] ?? {
      status: 200,
      body: getBody(url),
    };
    response.writeHead(status).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  });
}
