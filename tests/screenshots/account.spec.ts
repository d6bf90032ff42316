import { requestTestUser } from '@/dev/scenario';
import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { openApp } from '@/tests/helpers/openApp';
import { clickButton } from '@/tests/helpers/pageActions';
import { setOnline } from '@/tests/helpers/setOnline';
import { createCatchInputs } from '@/tests/helpers/sync/sampleRecords';

const records = createCatchInputs(12);

test('Account for a subscriber, then signed out', async ({ page }) => {
  await openApp(page, '/account', {
    login: 'subscriber',
    isOnline: false,
    records,
  });
  await captureScreen(page, 'account-offline');

  await clickButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await clickButton(page, 'Cancel');

  await setOnline(page, true);
  await page.getByText('Everything is backed up').waitFor();
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, 'account');

  await clickButton(page, 'Sign out');
  await clickButton(page, 'Yes, sign out');
  await captureScreen(page, 'account-signed-out');
});

test('a guide with a long name and a revoked session', async ({ page }) => {
  const guide = await requestTestUser('guide');
  guide.account.displayName =
    'Upper Madison River Outfitters and Guide Service';
  guide.account.email =
    'reservations.and.river.reports@upper-madison.example.com';
  await openApp(page, '/account', { login: guide });
  await page.evaluate(() => window.preview.services.firebase.auth.signOut());
  await captureScreen(page, 'account-revoked');

  await clickButton(page, 'Delete account');
  await captureScreen(page, 'account-delete-free');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete everything');
  await page.getByText('Sign in to finish').waitFor();
  await captureScreen(page, 'account-delete-sign-in');
});

test('account deletion', async ({ page }) => {
  const login = await requestTestUser('subscriber', {
    subSource: 'store',
    subWillRenew: true,
  });
  await openApp(page, '/account', { login, isOnline: false, records });
  await clickButton(page, 'Delete account');
  await captureScreen(page, 'account-delete');

  await clickButton(page, 'Delete my account');
  await captureScreen(page, 'account-delete-confirm');

  await page.evaluate(() => {
    window.preview.services.files.listFiles = () =>
      new Promise((_, reject) => (window.failWipe = reject));
  });
  await clickButton(page, 'Delete everything');
  await captureScreen(page, 'account-delete-wiping');
  await page.evaluate(() => {
    window.failWipe(new Error('I/O error'));
    window.preview.services.files.listFiles = async () => [];
  });
  await captureScreen(page, 'account-delete-failed');

  await clickButton(page, 'Try again');
  await captureScreen(page, 'account-delete-offline');
  await clickButton(page, 'Back');
  await captureScreen(page, 'account-deletion-pending');
  await clickButton(page, 'Details');

  const heldRequest = new Promise((resolve) =>
    page.route('**/deleteAccount', resolve, { times: 1 })
  );
  await setOnline(page, true);
  await captureScreen(page, 'account-delete-sending');
  await (await heldRequest).continue();
  await page.getByText('Your account is deleted').waitFor();
  await captureScreen(page, 'account-delete-complete');
});
