import { fromByteArray } from 'base64-js';
import { doc, getDoc, type Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';
import { z } from 'zod';

import type { Classification } from '@/lib/classifier/candidates';
import {
  modelManifestSchema,
  type ModelManifest,
} from '@/lib/classifier/manifest';
import { MODEL_MANIFEST_PATH } from '@/lib/domain/modelDocument';
import { candidateSchema } from '@/lib/domain/specimen';

import { callFunction, withTimeout } from './client';

const SECOND_OPINION_TIMEOUT_MS = 90_000;

const classificationSchema = z.object({
  isConfident: z.boolean(),
  candidates: z.array(candidateSchema).min(1),
});

/** Resolves to null when no model is published. Rejects when this app cannot read the manifest. */
export async function fetchModelManifest(
  firestore: Firestore
): Promise<ModelManifest | null> {
  const snapshot = await withTimeout(
    getDoc(doc(firestore, MODEL_MANIFEST_PATH))
  );
  return snapshot.exists() ? modelManifestSchema.parse(snapshot.data()) : null;
}

export function requestSecondOpinion(
  functions: Functions,
  jpeg: Uint8Array
): Promise<Classification> {
  const request = { jpegBase64: fromByteArray(jpeg) };
  return callFunction(
    functions,
    'secondOpinion',
    request,
    classificationSchema,
    SECOND_OPINION_TIMEOUT_MS
  );
}
