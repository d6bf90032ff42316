import { expect, test } from '@/tests/helpers/browserTest';
import { openApp } from '@/tests/helpers/openApp';
import { openSignInPopup } from '@/tests/helpers/openSignInPopup';

async function signIn(page, providerName, loginName) {
  await openApp(page, '/', { isFirstLaunch: true });
  const popup = await openSignInPopup(page, providerName);
  await popup.getByRole('button', { name: loginName }).click();
}

test('the seeded guide signs in with Apple', async ({ page }) => {
  await signIn(page, 'Apple', 'Test Guide');

  await page.getByRole('button', { name: 'Account' }).click();

  await expect(page.getByText('Verified guide')).toBeVisible();
});

test('a Google session survives a reload while Firebase Authentication is unreachable', async ({
  page,
}) => {
  await signIn(page, 'Google', 'Kit Subscriber');
  await page.getByRole('button', { name: 'Account' }).click();
  await page.waitForURL('**/account');

  await page.route(/identitytoolkit|securetoken/, (route) => route.abort());
  await page.reload();

  await expect(page.getByText('subscriber@example.com')).toBeVisible();
  await expect(page.getByText('Everything is backed up')).toBeVisible();
});

test('a failed code exchange reports that the server is unreachable', async ({
  page,
}) => {
  await page.route('**/exchangeGoogleCode', (route) => route.abort());

  await signIn(page, 'Google', 'Free Angler');

  await expect(page.getByText("Can't reach Riseform")).toBeVisible();
});
