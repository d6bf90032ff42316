/** Answers consecutive `fetch` calls with `responses`: each a `Response` or a JSON body. */
export function stubFetch(...responses) {
  const requests = [];
  const spy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (input, { headers }) => {
      const url = new URL(input);
      const response = responses[requests.length];
      requests.push({
        url,
        query: Object.fromEntries(url.searchParams),
        headers,
      });
      if (response === undefined)
        throw new Error(
          `No response is stubbed for request ${requests.length}`
        );
      return response instanceof Response
        ? response
        : new Response(JSON.stringify(response));
    });
  return { requests, restoreFetch: () => spy.mockRestore() };
}
