/** An upstream request failed or returned an invalid body. A later request can succeed. */
export class FeedError extends Error {
  name = 'FeedError';
  /** The delay from the `Retry-After` header, or 0. */
  readonly retryAfterMs: number;

  constructor(message: string, retryAfterMs = 0) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

/** Resolves to null when `request` rejects with `FeedError`. */
export async function catchFeedError<Value>(
  request: Promise<Value>
): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof FeedError) return null;
    throw error;
  }
}
