import { PORTS } from '@/dev/config';
import { COLLECTION_NAMES } from '@/lib/domain/records/collections';
import { test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { openApp } from '@/tests/helpers/openApp';
import { setOnline } from '@/tests/helpers/setOnline';
import { createFailedSyncScenario } from '@/tests/helpers/sync/createFailedSyncScenario';
import { SAMPLE_RECORDS } from '@/tests/helpers/sync/sampleRecords';

const records = COLLECTION_NAMES.map((collection) => ({
  collection,
  fields: SAMPLE_RECORDS[collection],
}));

test('Sync from offline to backed up', async ({ page }) => {
  await openApp(page, '/sync', {
    login: 'subscriber',
    isOnline: false,
    records,
  });
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'sync-offline');

  const firestoreUrl = new RegExp(`:${PORTS.firestore}/`);
  await page.route(firestoreUrl, (route) => route.abort());
  await setOnline(page, true);
  await page.getByText("Can't reach Riseform").waitFor();
  await captureScreen(page, 'sync-unreachable');

  await page.unroute(firestoreUrl);
  await page.getByRole('button', { name: 'Sync now' }).click();
  await page.getByText('Everything is backed up').waitFor();
  await captureScreen(page, 'sync-complete');
});

test('Sync with failures', async ({ page }) => {
  await openApp(
    page,
    '/',
    await createFailedSyncScenario(
      'Madison River between Hebgen Dam and the Quake Lake boat ramp'
    )
  );
  const badge = page.getByRole('button', { name: '2 not synced' });
  await badge.waitFor();
  await captureScreen(page, 'home-sync-failed');

  await badge.click();
  await page.getByText("2 records didn't sync").waitFor();
  await captureScreen(page, 'sync-failed');
});

test('Sync without an account', async ({ page }) => {
  await openApp(page, '/sync', {
    records: records.slice(0, 2),
    storedValues: { 'users/local/records/catches/catch-2': 'corrupt' },
  });
  await page.getByText('Not backed up yet').waitFor();
  await captureScreen(page, 'sync-signed-out');
});
