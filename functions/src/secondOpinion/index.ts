import path from 'node:path';

import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import type { Classification } from '@/lib/classifier/candidates';

import { validatePhoto } from '../media/validatePhoto';
import { defineCallable, type Caller } from '../shared/callable';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { assertSubscriber } from '../subscriptions/assertSubscriber';

/** The build copies the app's model beside the bundle. */
const MODEL_PATH = path.join(__dirname, 'classifier.tflite');

const RATE_LIMIT: RateLimit = { name: 'secondOpinion', maxHourlyCount: 20 };

const requestSchema = z.object({ jpegBase64: z.base64().min(1) });

/** The photo exists only in memory, for the duration of the request. */
async function getSecondOpinion(
  { jpegBase64 }: z.infer<typeof requestSchema>,
  caller: Caller
): Promise<Classification> {
  assertSubscriber(caller);
  const jpeg = Buffer.from(jpegBase64, 'base64');
  await validatePhoto(jpeg);
  await enforceRateLimit(caller.userId, RATE_LIMIT);

  const { classifyJpeg, InvalidPhotoError } =
    await import('./inference/classifyJpeg');
  try {
    return await classifyJpeg(jpeg, MODEL_PATH);
  } catch (error) {
    throw error instanceof InvalidPhotoError
      ? new HttpsError('invalid-argument', error.message)
      : error;
  }
}

export const secondOpinion = defineCallable(requestSchema, getSecondOpinion, {
  memory: '1GiB',
  concurrency: 1,
});
