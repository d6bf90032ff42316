import { expect, test } from '@/tests/helpers/browserTest';
import { createBoxInput } from '@/tests/helpers/factories/flyBox';
import { openApp } from '@/tests/helpers/openApp';

test('"Find in box" scrolls to the last row of the 120-slot box', async ({
  page,
}) => {
  await openApp(page, '/find-fly?slotId=kit-1_X_5', {
    login: 'subscriber',
    isOnline: false,
  });

  await expect(page.getByLabel(/^Row X, slot 5,/)).toBeInViewport({
    ratio: 0.99,
  });
});

test('"Find in box" scrolls to the last column of the widest box', async ({
  page,
}) => {
  await openApp(page, '/find-fly?slotId=custom-box_B_12', {
    isOnline: false,
    records: [createBoxInput({ columnCount: 12 })],
  });

  await expect(page.getByLabel(/^Row B, slot 12,/)).toBeInViewport({
    ratio: 0.99,
  });
});

test('a box that fits the screen shows its first row when its last is highlighted', async ({
  page,
}) => {
  await openApp(page, '/find-fly?slotId=custom-box_F_1', {
    isOnline: false,
    records: [createBoxInput({ rowCount: 6 })],
  });

  await page.getByLabel(/^Row F, slot 2,/).click();

  await expect(page.getByLabel(/^Row A, slot 1,/)).toBeInViewport();
});
