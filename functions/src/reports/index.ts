import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { idSchema } from '@/lib/domain/records/fields';
import {
  createGuideReport,
  reportRequestSchema,
} from '@/lib/domain/reports/guideReport';

import { assertRole } from '../roles/assertRole';
import { defineCallable } from '../shared/callable';
import { enforceRateLimit } from '../shared/rateLimit';
import { hasReport, saveReport, saveTombstone } from './reportDocuments';

const POST_LIMIT = { name: 'postReport', maxHourlyCount: 20 };
const WITHDRAWAL_LIMIT = { name: 'withdrawReport', maxHourlyCount: 100 };

export const postReport = defineCallable(
  reportRequestSchema,
  async (request, caller) => {
    const { userId, token } = caller;
    assertRole(caller, 'guide');
    if (await hasReport(request.id, userId)) return null;

    const now = Date.now();
    // A device clock that is ahead must not extend the lifetime of a report.
    const observedAt = Math.min(request.observedAt, now);
    const report = createGuideReport(
      { ...request, observedAt },
      { userId, displayName: token.name ?? null }
    );
    if (report.expiresAt <= now) {
      throw new HttpsError(
        'out-of-range',
        `observedAt ${observedAt} is more than 72 hours old`
      );
    }

    await enforceRateLimit(userId, POST_LIMIT);
    await saveReport(report);
    return null;
  }
);

export const withdrawReport = defineCallable(
  z.object({ id: idSchema }),
  async ({ id }, caller) => {
    // A revoked guide can still withdraw a report that they posted.
    if (!(await hasReport(id, caller.userId))) assertRole(caller, 'guide');
    await enforceRateLimit(caller.userId, WITHDRAWAL_LIMIT);
    await saveTombstone(id, caller.userId);
    return null;
  }
);
