import { millisecondsInSecond } from 'date-fns/constants';

import { FeedError } from './feedError';

const DEFAULT_TIMEOUT_MS = 8000;
const USER_AGENT = 'Riseform/1.0 (fishing journal)';

interface FeedRequest<Body> {
  url: string;
  parameters?: Record<string, string>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** The result for HTTP 404. Without it, that status is a failure. */
  notFoundValue?: Body;
  parseBody: (text: string) => Body;
}

/** Sends a GET request. Throws `FeedError` on a timeout, network error, error status or invalid body. */
export async function fetchFeed<Body>({
  url,
  parameters,
  headers,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  notFoundValue,
  parseBody,
}: FeedRequest<Body>): Promise<Body> {
  try {
    const response = await fetch(
      parameters ? `${url}?${new URLSearchParams(parameters)}` : url,
      {
        headers: { 'User-Agent': USER_AGENT, ...headers },
        signal: AbortSignal.timeout(timeoutMs),
      }
    );
    const text = await response.text();
    if (response.ok) return parseBody(text);
    if (response.status === 404 && notFoundValue !== undefined)
      return notFoundValue;

    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    throw new FeedError(
      `GET ${url} returned HTTP ${response.status}: ${text.slice(0, 200)}`,
      retryAfterSeconds * millisecondsInSecond
    );
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(`GET ${url} failed: ${String(error).slice(0, 500)}`);
  }
}
