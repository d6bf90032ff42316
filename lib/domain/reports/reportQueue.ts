import { z } from 'zod';

import { idSchema } from '../records/fields';
import type { Account } from '../user';
import {
  createGuideReport,
  REPORT_LIFETIME_MS,
  reportRequestSchema,
  type GuideReport,
  type ReportRequest,
} from './guideReport';

const refusalSchema = z.enum(['not_guide', 'too_old', 'invalid']);
export type ReportRefusal = z.infer<typeof refusalSchema>;

export const REFUSAL_MESSAGES: Record<ReportRefusal, string> = {
  not_guide: 'This account is no longer verified as a guide.',
  too_old: 'It was more than 72 hours old by the time it could be sent.',
  invalid: "We couldn't read it. Update Riseform and report it again.",
};

/** One user's changes that the server has not accepted. */
export const reportQueueSchema = z.object({
  /** A post with a `refusal` is not sent again. */
  posts: z.array(
    z.object({
      request: reportRequestSchema,
      refusal: refusalSchema.nullable(),
    })
  ),
  withdrawnIds: z.array(idSchema),
});
export type ReportQueue = z.infer<typeof reportQueueSchema>;

export const EMPTY_REPORT_QUEUE: ReportQueue = { posts: [], withdrawnIds: [] };

export interface ListedReport extends GuideReport {
  isPosted: boolean;
  refusal: ReportRefusal | null;
}

export function hasUnsentChanges({
  posts,
  withdrawnIds,
}: ReportQueue): boolean {
  return (
    withdrawnIds.length > 0 || posts.some(({ refusal }) => refusal === null)
  );
}

/** Also drops the refused posts that expired before `request` was made. */
export function addPost(
  queue: ReportQueue,
  request: ReportRequest
): ReportQueue {
  const posts = removePost(queue, request.id).posts.filter(
    (post) =>
      post.refusal === null ||
      request.observedAt - post.request.observedAt < REPORT_LIFETIME_MS
  );
  return { ...queue, posts: [...posts, { request, refusal: null }] };
}

export function removePost(queue: ReportQueue, id: string): ReportQueue {
  return {
    ...queue,
    posts: queue.posts.filter(({ request }) => request.id !== id),
  };
}

export function refusePost(
  queue: ReportQueue,
  id: string,
  refusal: ReportRefusal
): ReportQueue {
  const posts = queue.posts.map((post) =>
    post.request.id === id ? { ...post, refusal } : post
  );
  return { ...queue, posts };
}

/** A queued post is withdrawn on the server too, because a request that timed out can still commit. */
export function addWithdrawal(queue: ReportQueue, id: string): ReportQueue {
  return {
    ...removePost(queue, id),
    withdrawnIds: [...queue.withdrawnIds, id],
  };
}

export function removeWithdrawal(queue: ReportQueue, id: string): ReportQueue {
  return {
    ...queue,
    withdrawnIds: queue.withdrawnIds.filter(
      (withdrawnId) => withdrawnId !== id
    ),
  };
}

/** Returns the reports, newest first, with the `queue` of `account` applied. */
export function listReports(
  postedReports: GuideReport[],
  queue: ReportQueue,
  account: Account
): ListedReport[] {
  const posted = postedReports.map((report) => ({
    ...report,
    isPosted: true,
    refusal: null,
  }));
  const queued = queue.posts
    .filter(({ request }) => !postedReports.some(({ id }) => id === request.id))
    .map(({ request, refusal }) => ({
      ...createGuideReport(request, account),
      isPosted: false,
      refusal,
    }));
  return [...posted, ...queued]
    .filter(({ id }) => !queue.withdrawnIds.includes(id))
    .sort((left, right) => right.observedAt - left.observedAt);
}
