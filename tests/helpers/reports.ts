import type { LoginKind } from '@/dev/logins';
import { requestTestUser } from '@/dev/scenario';
import {
  fetchGuideReports,
  postReport,
  withdrawReport,
} from '@/lib/api/reports';

import { createReportRequest } from './factories/guideReport';
import { reserveTestArea } from './feeds/mockFeeds';
import { connectTestUser } from './sync/connectTestUser';

/** Resolves to a new user, and the report operations of a client that is signed in as that user. */
export async function connectReportClient(
  kind: LoginKind = 'guide',
  profile = {}
) {
  const login = await requestTestUser(kind, profile);
  const connection = await connectTestUser(login);
  const { userId } = login.account;
  const readReports = async () =>
    (await fetchGuideReports(connection.firestore, Date.now())).reports;

  return {
    ...connection,
    login,
    userId,
    readReports,
    readOwnReports: async () =>
      (await readReports()).filter(({ reporterId }) => reporterId === userId),
    async postReport(changes = {}) {
      const request = createReportRequest(changes);
      await postReport(connection.functions, request);
      return request;
    },
    withdrawReport: (id) => withdrawReport(connection.functions, id),
  };
}

/** Resolves to a location fix in a test area, which has no report. */
export async function reserveReportArea() {
  return { ...(await reserveTestArea()), accuracyM: 8 };
}
