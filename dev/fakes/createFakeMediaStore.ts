import { fromByteArray, toByteArray } from 'base64-js';

import { withTimeout } from '@/lib/api/client';
import type { MediaStore } from '@/lib/services/mediaStore';

/** Keeps photos in the mock server's temporary directory, which every development device shares. */
export function createFakeMediaStore(mockServerUrl: string): MediaStore {
  async function sendRequest(
    key: string,
    request: RequestInit
  ): Promise<string> {
    const response = await withTimeout(
      fetch(`${mockServerUrl}/media/${key}`, request)
    );
    if (!response.ok) {
      throw new Error(
        `${request.method} /media/${key} returned ${response.status}`
      );
    }
    return response.text();
  }

  return {
    async put(key, jpeg) {
      await sendRequest(key, { method: 'PUT', body: fromByteArray(jpeg) });
    },
    async get(key) {
      const jpegBase64 = await sendRequest(key, { method: 'GET' });
      return jpegBase64 === '' ? null : toByteArray(jpegBase64);
    },
    async remove(key) {
      await sendRequest(key, { method: 'DELETE' });
    },
    async restore(key) {
      await sendRequest(key, { method: 'POST' });
    },
  };
}
