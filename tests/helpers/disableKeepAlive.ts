// A server closes an idle connection after 5 seconds. A test whose event loop
// was blocked for that long would send its next request on the closed socket.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers ?? input.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(input, { ...init, headers });
};
