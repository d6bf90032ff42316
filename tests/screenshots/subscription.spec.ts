import { requestTestUser } from '@/dev/scenario';
import { addDaysToNow } from '@/tests/helpers/addDaysToNow';
import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { createUsageValues } from '@/tests/helpers/factories/usage';
import { openApp } from '@/tests/helpers/openApp';
import { setOnline } from '@/tests/helpers/setOnline';
import { requestKitCode } from '@/tests/helpers/subscriptions';

const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

async function captureWithText(page, text, name) {
  await page.getByText(text).waitFor();
  await captureScreen(page, name);
}

test('paywall after three identifications', async ({ page }) => {
  await openApp(page, '/paywall?feature=identify', {
    login: 'free',
    storedValues: createUsageValues(3),
  });
  await captureWithText(page, '$29.99', 'paywall');

  await clickButton(page, 'Restore purchase');
  await captureWithText(
    page,
    'No active subscription',
    'paywall-nothing-to-restore'
  );
});

test('paywall offline, then signed out', async ({ page }) => {
  await openApp(page, '/paywall?feature=tutorials', { isOnline: false });
  await captureScreen(page, 'paywall-offline');

  await setOnline(page, true);
  await captureWithText(page, '$29.99', 'paywall-signed-out');
});

test('paywall without a store', async ({ page }) => {
  await openApp(page, '/paywall?feature=analytics', {
    login: 'free',
    purchaseOutcome: 'unavailable',
  });
  await captureWithText(page, 'Store purchases', 'paywall-unavailable');
});

for (const [purchaseOutcome, text] of [
  ['pending', 'Waiting for approval'],
  ['canceled', 'Purchase canceled'],
  ['failed', "That didn't go through"],
]) {
  test(`paywall after a ${purchaseOutcome} purchase`, async ({ page }) => {
    await openApp(page, '/paywall', { login: 'free', purchaseOutcome });
    await clickButton(page, 'Subscribe');
    await captureWithText(page, text, `paywall-${purchaseOutcome}`);
  });
}

test('kit code entry', async ({ page }) => {
  await openApp(page, '/kit-code', { login: 'free' });
  await captureScreen(page, 'kit-code');

  await page.getByLabel('Code on the card').fill('ACDE-FHJK-MNPR-3467');
  await clickButton(page, 'Link my kit');
  await captureWithText(page, 'recognize that code', 'kit-code-unknown');

  await page.getByLabel('Code on the card').fill(await requestKitCode());
  await clickButton(page, 'Link my kit');
  await captureWithText(page, 'Your kit is linked', 'kit-code-linked');
});

test('kit code offline and signed out', async ({ page }) => {
  await openApp(page, '/kit-code', { isOnline: false });
  await captureScreen(page, 'kit-code-offline');
});

for (const [name, profile] of Object.entries({
  'ending-soon': { subExpiresAt: addDaysToNow(5) },
  'billing-grace': {
    subSource: 'store',
    subStatus: 'grace',
    subWillRenew: true,
    subExpiresAt: addDaysToNow(12),
  },
  'offline-grace': { subSource: 'store', subExpiresAt: addDaysToNow(-1) },
  ended: { subStatus: 'expired', subExpiresAt: addDaysToNow(-30) },
})) {
  test(`subscription card: ${name}`, async ({ page }) => {
    await openApp(page, '/account', {
      login: await requestTestUser('subscriber', profile),
      isOnline: false,
    });
    await captureScreen(page, `subscription-${name}`);
  });
}
