import { fromByteArray, toByteArray } from 'base64-js';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';

import type { MediaStore } from '@/lib/services/mediaStore';

import { callFunction } from './client';

/** Transfers a photo of the maximum size at 80 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

const getMediaResponseSchema = z.object({ jpegBase64: z.string().nullable() });

export function createMediaStore(functions: Functions): MediaStore {
  return {
    async put(key, jpeg) {
      const request = { key, jpegBase64: fromByteArray(jpeg) };
      await callFunction(
        functions,
        'putMedia',
        request,
        z.null(),
        TRANSFER_TIMEOUT_MS
      );
    },
    async get(key) {
      const { jpegBase64 } = await callFunction(
        functions,
        'getMedia',
        { key },
        getMediaResponseSchema,
        TRANSFER_TIMEOUT_MS
      );
      return jpegBase64 === null ? null : toByteArray(jpegBase64);
    },
    async remove(key) {
      await callFunction(functions, 'removeMedia', { key }, z.null());
    },

    async restore(key) {
      await callFunction(functions, 'restoreMedia', { key }, z.null());
    },
  };
}
