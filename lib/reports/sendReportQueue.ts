import { FunctionsError } from 'firebase/functions';
import pLimit from 'p-limit';

import {
  postReport,
  refreshGuideClaim,
  withdrawReport,
} from '@/lib/api/reports';
import type { ReportRequest } from '@/lib/domain/reports/guideReport';
import {
  refusePost,
  removePost,
  removeWithdrawal,
  type ReportRefusal,
} from '@/lib/domain/reports/reportQueue';
import type { Services } from '@/lib/services/services';

import { readReportQueue, updateReportQueue } from './storedReportQueue';

type QueueServices = Pick<Services, 'firebase' | 'storage'>;

/** Each handler settles before its change leaves the stored queue. */
export interface ReportQueueHandlers {
  onPosted: (request: ReportRequest) => Promise<void>;
  onWithdrawn: (id: string) => Promise<void>;
  onRefused: (refusal: ReportRefusal) => void;
}

const REFUSALS_BY_ERROR_CODE: Partial<Record<string, ReportRefusal>> = {
  'functions/permission-denied': 'not_guide',
  'functions/out-of-range': 'too_old',
  'functions/invalid-argument': 'invalid',
};

const runExclusively = pLimit(1);

/** Resolves to null when `call` succeeds, and rejects when a retry could succeed. */
async function getRefusal(call: Promise<void>): Promise<ReportRefusal | null> {
  try {
    await call;
    return null;
  } catch (error) {
    const refusal =
      error instanceof FunctionsError && REFUSALS_BY_ERROR_CODE[error.code];
    if (!refusal) throw error;
    return refusal;
  }
}

async function sendPost(
  { firebase, storage }: QueueServices,
  userId: string,
  request: ReportRequest,
  { onPosted, onRefused }: ReportQueueHandlers
): Promise<void> {
  await refreshGuideClaim(firebase.auth);
  const refusal = await getRefusal(postReport(firebase.functions, request));
  if (refusal) onRefused(refusal);
  else await onPosted(request);
  await updateReportQueue(storage, userId, (queue) =>
    refusal
      ? refusePost(queue, request.id, refusal)
      : removePost(queue, request.id)
  );
}

async function sendWithdrawal(
  { firebase, storage }: QueueServices,
  userId: string,
  id: string,
  { onWithdrawn }: ReportQueueHandlers
): Promise<void> {
  // A refusal means that this user has no such report, so the withdrawal is complete.
  await getRefusal(withdrawReport(firebase.functions, id));
  await onWithdrawn(id);
  await updateReportQueue(storage, userId, (queue) =>
    removeWithdrawal(queue, id)
  );
}

/**
 * Sends the queued withdrawals, then the posts, while `userId` is signed in.
 * Rejects at the first temporary failure, and leaves the rest queued.
 */
export function sendReportQueue(
  services: QueueServices,
  userId: string,
  handlers: ReportQueueHandlers
): Promise<void> {
  return runExclusively(async () => {
    while (services.firebase.auth.currentUser?.uid === userId) {
      const { posts, withdrawnIds } = await readReportQueue(
        services.storage,
        userId
      );
      const nextPost = posts.find(({ refusal }) => refusal === null);
      if (withdrawnIds.length > 0) {
        await sendWithdrawal(services, userId, withdrawnIds[0], handlers);
      } else if (nextPost) {
        await sendPost(services, userId, nextPost.request, handlers);
      } else {
        return;
      }
    }
  });
}
