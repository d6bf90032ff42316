/** Rejects unless the response has a success status. */
export async function postJson(
  url: string,
  body: object = {}
): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST ${url} returned HTTP ${response.status}`);
  return response;
}
