import { HttpsError } from 'firebase-functions/https';

const TIMEOUT_MS = 10_000;

/** Throws `permission-denied` when the provider refuses the request, and `unavailable` when it fails. */
export async function postForm(
  url: string,
  fields: Record<string, string>
): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response;

  const isRefused = response.status === 400 || response.status === 401;
  throw new HttpsError(
    isRefused ? 'permission-denied' : 'unavailable',
    `POST ${url} returned ${response.status}: ${await response.text()}`
  );
}
