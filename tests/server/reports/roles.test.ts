import { httpsCallable } from 'firebase/functions';

import { adminAuth } from '@/dev/server/emulatorAdmin';
import { refreshGuideClaim } from '@/lib/api/reports';
import { connectReportClient } from '@/tests/helpers/reports';
import { runNpmScript } from '@/tests/helpers/runNpmScript';

const DENIED = { code: 'functions/permission-denied' };

describe('setGuideRole', () => {
  const setGuideRole = ({ functions }, user, isGuide) =>
    httpsCallable(functions, 'setGuideRole')({ user, isGuide });

  let admin;
  beforeAll(async () => {
    admin = await connectReportClient('free', { role: 'admin' });
  });

  test('a new guide can post without signing in again', async () => {
    const user = await connectReportClient('free');

    await setGuideRole(admin, user.login.account.email, true);
    await refreshGuideClaim(user.auth);
    await user.postReport();

    expect(await user.readOwnReports()).toHaveLength(1);
  });

  test('a revoked guide cannot post with an earlier ID token', async () => {
    const guide = await connectReportClient();

    await setGuideRole(admin, guide.userId, false);

    await expect(guide.postReport()).rejects.toMatchObject(DENIED);
  });

  test('a revoked guide can withdraw a posted report', async () => {
    const guide = await connectReportClient();
    const { id } = await guide.postReport();

    await setGuideRole(admin, guide.userId, false);

    await expect(guide.withdrawReport(id)).resolves.toBeUndefined();
  });

  test('a guide cannot grant the role', async () => {
    const [guide, angler] = await Promise.all([
      connectReportClient(),
      connectReportClient('free'),
    ]);

    await expect(
      setGuideRole(guide, angler.userId, true)
    ).rejects.toMatchObject(DENIED);
  });

  test("an admin's role is not replaced", async () => {
    await expect(
      setGuideRole(admin, admin.userId, false)
    ).rejects.toMatchObject({
      code: 'functions/failed-precondition',
    });
  });

  test('an unknown user is not found', async () => {
    await expect(
      setGuideRole(admin, 'unknown@example.com', true)
    ).rejects.toMatchObject({
      code: 'functions/not-found',
    });
  });
});

describe('admin:role', () => {
  test('grants the guide claim, ignoring letter case', async () => {
    const { login, userId } = await connectReportClient('free');

    await runNpmScript(
      'admin:role',
      '--user',
      login.account.email.toUpperCase(),
      '--role',
      'Guide'
    );

    expect((await adminAuth.getUser(userId)).customClaims).toEqual({
      guide: true,
    });
  });

  test('names a missing role', async () => {
    await expect(
      runNpmScript('admin:role', '--user', 'unknown@example.com')
    ).rejects.toThrow('--role must be guide, angler or admin');
  });
});
