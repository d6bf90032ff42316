import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { openApp } from '@/tests/helpers/openApp';
import { setOnline } from '@/tests/helpers/setOnline';

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('report form, queued report and withdrawal', async ({ page }) => {
  await page.route('**/postReport', (route) => route.abort());
  await openApp(page, '/map', { login: 'guide' });
  await clickButton(page, 'Report a hatch');
  await clickButton(page, /^Insect/);
  await page.getByRole('radio', { name: 'Stonefly adult' }).click();
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await page.getByLabel('Note').fill('Golden stones on the willows, size 8.');
  await captureScreen(page, 'report-form');

  await clickButton(page, 'Post report');
  await clickButton(page, 'Guide report: Stonefly adult');
  await page.getByText('Report saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'report-queued');

  await clickButton(page, 'Withdraw report');
  await captureScreen(page, 'report-withdraw');
});

test('report pin picker and errors', async ({ page }) => {
  await openApp(page, '/report', { login: 'guide' });
  await clickButton(page, /^Location: 45/);
  await captureScreen(page, 'pin-picker-map');

  await clickButton(page, 'Remove pin');
  await setOnline(page, false);
  await clickButton(page, 'Post report');
  await captureScreen(page, 'report-errors-offline');
});

test('report as an angler', async ({ page }) => {
  await openApp(page, '/report', { isOnline: false });
  await captureScreen(page, 'report-guides-only');
});
