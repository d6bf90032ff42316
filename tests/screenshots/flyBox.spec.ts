import { expect, test } from '@/tests/helpers/browserTest';
import { captureScreen } from '@/tests/helpers/captureScreen';
import { createCatchInput } from '@/tests/helpers/factories/catch';
import {
  createBoxInput,
  createEntryInput,
  createFlyInput,
  createSparkleDunInput,
} from '@/tests/helpers/factories/flyBox';
import { openApp } from '@/tests/helpers/openApp';
import { clickButton } from '@/tests/helpers/pageActions';
import { pickGalleryPhoto } from '@/tests/helpers/pickGalleryPhoto';
import { reloadWithPendingRead } from '@/tests/helpers/reloadWithPendingRead';
import { loadNymphPhoto } from '@/tests/helpers/testPhotos';

const KIT_OWNER = { login: 'subscriber', isOnline: false };

const CHEST_PACK = [
  createBoxInput({ rowCount: 3, columnCount: 4 }),
  createFlyInput({ illustrationId: 'sparkle-dun-olive' }),
  createEntryInput({ count: 6 }),
  createEntryInput({ col: 2, flyId: 'pheasant-tail-brown-16', count: 12 }),
  createEntryInput({ row: 'B', flyId: 'griffiths-gnat-black-20', count: 0 }),
  createEntryInput({ row: 'B', col: 2, flyId: 'woolly-bugger-olive-10' }),
  createEntryInput({ row: 'C', col: 4, flyId: 'hares-ear-tan-14', count: 2 }),
];

test('kit box, add menu and search', async ({ page }) => {
  await openApp(page, '/fly-box', KIT_OWNER);
  await page.getByText('Lost it').waitFor();
  await captureScreen(page, 'fly-box');

  await page.getByRole('radio', { name: 'My flies' }).click();
  await captureScreen(page, 'fly-box-my-flies-empty');

  await clickButton(page, 'Add a fly, box or kit');
  await captureScreen(page, 'fly-box-add-menu');

  await clickButton(page, 'Close');
  await clickButton(page, 'Search flies');
  await page.getByRole('textbox').fill('caddis 16');
  await captureScreen(page, 'fly-search');

  await page.getByRole('textbox').fill('marlin');
  await captureScreen(page, 'fly-search-no-results');
});

test('Find in box, and losing the last fly', async ({ page }) => {
  await openApp(page, '/find-fly?slotId=kit-2_C_4', KIT_OWNER);
  await page.getByText('Lost it').waitFor();
  await captureScreen(page, 'find-fly');

  await clickButton(page, 'Move');
  await captureScreen(page, 'slot-picker-move');

  await clickButton(page, 'Close');
  await clickButton(page, 'Lost it');
  await captureScreen(page, 'find-fly-lost');
});

test('wide box with long names', async ({ page }) => {
  await openApp(page, '/find-fly?slotId=custom-box_T_10', {
    isOnline: false,
    records: [
      createBoxInput({
        name: 'The big waterproof boat box that stays under the rowing seat',
        rowCount: 26,
        columnCount: 12,
      }),
      createFlyInput({
        name: 'Extended-body CDC and snowshoe Blue-winged Olive with a trailing shuck',
      }),
      createEntryInput({ row: 'T', col: 10, count: 99 }),
    ],
  });
  await expect(page.getByLabel(/^Row T, slot 10,/)).toBeInViewport();
  await captureScreen(page, 'find-fly-wide-box');

  await clickButton(page, /^Extended-body/);
  await page.getByText('My fly', { exact: true }).waitFor();
  await captureScreen(page, 'fly-detail-custom');

  await clickButton(page, 'Edit fly');
  await page.getByRole('radio', { name: '#20', exact: true }).click();
  await clickButton(page, 'Back');
  await clickButton(page, 'Edit fly');
  await page.getByText('Discard').waitFor();
  await captureScreen(page, 'fly-form-edit-draft');
});

test('first run', async ({ page }) => {
  await openApp(page, '/fly-box', { isOnline: false });
  await page.getByText('Know where every fly is').waitFor();
  await captureScreen(page, 'fly-box-first-run');

  await clickButton(page, 'Set up my own box');
  await captureScreen(page, 'box-form-new');
});

test('custom box, resize and deletion', async ({ page }) => {
  await openApp(page, '/fly-box?section=my-flies', {
    isOnline: false,
    records: CHEST_PACK,
  });
  await page.getByText('CDC Olive').waitFor();
  await captureScreen(page, 'fly-box-my-flies');

  await page.getByRole('radio', { name: 'Chest pack' }).click();
  await page.getByLabel('Row B, slot 3').click();
  await captureScreen(page, 'fly-box-custom');

  await clickButton(page, 'Edit box');
  await clickButton(page, 'Fewer rows');
  await captureScreen(page, 'box-form-shrinking');

  await clickButton(page, 'Fewer rows');
  await captureScreen(page, 'box-form-too-small');

  await clickButton(page, 'Delete box');
  await captureScreen(page, 'box-delete');
});

test('restock list', async ({ page }) => {
  await openApp(page, '/flies/restock', {
    ...KIT_OWNER,
    records: [...CHEST_PACK, createSparkleDunInput(0)],
  });
  await page.getByText('Share list').waitFor();
  await captureScreen(page, 'restock');

  await clickButton(page, 'Restock all');
  await captureScreen(page, 'restock-empty');
});

test('Fly Detail', async ({ page }) => {
  await openApp(page, '/flies/sparkle-dun-olive-18', {
    ...KIT_OWNER,
    records: [createCatchInput(), createSparkleDunInput(3)],
  });
  await page.getByText('3 left').waitFor();
  await captureScreen(page, 'fly-detail');

  await page.getByText('Make my own version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fly-detail-end');

  await clickButton(page, 'Add to a box');
  await captureScreen(page, 'slot-picker-no-free-slots');
});

test('fly form', async ({ page }) => {
  await openApp(page, '/flies/new', { isOnline: false, records: CHEST_PACK });
  await clickButton(page, /^Based on/);
  await captureScreen(page, 'pattern-picker');

  await clickButton(page, /^Hare's Ear Nymph/);
  await captureScreen(page, 'fly-form');

  await clickButton(page, /^Imitates/);
  await captureScreen(page, 'fly-form-insects');

  await clickButton(page, 'Done');
  await clickButton(page, /^Slot:/);
  await captureScreen(page, 'slot-picker');

  await page.getByLabel('Row A, slot 3').click();
  await pickGalleryPhoto(page, await loadNymphPhoto().toBuffer());
  await page.getByLabel('Remove photo').waitFor();
  await page
    .getByRole('checkbox', { name: 'Nymph under an indicator' })
    .click();
  await clickButton(page, 'Save fly');
  await captureScreen(page, 'fly-form-error');
});

test('missing slot', async ({ page }) => {
  await openApp(page, '/find-fly?slotId=unknown', { isOnline: false });
  await page.getByText('Slot not found').waitFor();
  await captureScreen(page, 'find-fly-missing');
});

test('Fly Box loading, then unreadable', async ({ page }) => {
  await openApp(page, '/fly-box', { isOnline: false, records: CHEST_PACK });
  const rejectRead = await reloadWithPendingRead(page);
  await page.getByLabel('Loading your fly box').waitFor();
  await captureScreen(page, 'fly-box-loading');

  await rejectRead();
  await page.getByText("Couldn't open your fly box").waitFor();
  await captureScreen(page, 'fly-box-error');
});
