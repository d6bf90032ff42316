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
