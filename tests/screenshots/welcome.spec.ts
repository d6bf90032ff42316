import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { openApp } from '@/tests/helpers/openApp';
import { openSignInPopup } from '@/tests/helpers/openSignInPopup';
import { setOnline } from '@/tests/helpers/setOnline';

test('the welcome screen in each state', async ({ page }) => {
  await openApp(page, '/', { isFirstLaunch: true });
  await captureScreen(page, 'welcome');

  const closedPopup = await openSignInPopup(page, 'Google');
  await captureScreen(page, 'welcome-signing-in');
  await closedPopup.close();
  await page.getByText('Sign-in canceled').waitFor();
  await captureScreen(page, 'welcome-canceled');

  const refusedPopup = await openSignInPopup(page, 'Apple');
  await refusedPopup.getByRole('button', { name: 'Refuse sign-in' }).click();
  await page.getByText('Sign-in was refused').waitFor();
  await captureScreen(page, 'welcome-refused');

  await page.route('**/exchangeGoogleCode', (route) => route.abort());
  const acceptedPopup = await openSignInPopup(page, 'Google');
  await acceptedPopup.getByRole('button', { name: 'Free Angler' }).click();
  await page.getByText("Can't reach Riseform").waitFor();
  await captureScreen(page, 'welcome-unreachable');

  await setOnline(page, false);
  await captureScreen(page, 'welcome-offline');
});
