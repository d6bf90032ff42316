import type { Functions } from 'firebase/functions';

import {
  feedConditionsSchema,
  type ConditionsRequest,
  type FeedConditions,
} from '@/lib/domain/feeds/conditions';

import { callFunction } from './client';

/** Allows for several consecutive upstream requests on a cache miss. */
const TIMEOUT_MS = 45_000;

export function fetchConditions(
  functions: Functions,
  request: ConditionsRequest
): Promise<FeedConditions> {
  return callFunction(
    functions,
    'conditions',
    request,
    feedConditionsSchema,
    TIMEOUT_MS
  );
}
