import { expect, test } from '@/tests/helpers/browserTest';
import { createCatchInput } from '@/tests/helpers/factories/catch';
import { openApp } from '@/tests/helpers/openApp';

async function dragDown(page, { x, y }, distance) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
  await page.mouse.up();
}

let marker;
test.beforeEach(async ({ page }) => {
  await openApp(page, '/map', {
    isOnline: false,
    location: 'denied',
    records: [createCatchInput()],
  });
  marker = page.getByLabel('Your catch: Brown trout');
});

test('a drag moves the markers with the map', async ({ page }) => {
  const { y: initialY } = await marker.boundingBox();

  await dragDown(page, { x: 60, y: 400 }, 100);

  await expect
    .poll(async () => (await marker.boundingBox()).y)
    .toBeCloseTo(initialY + 100, 0);
});

test('a swipe down closes the sheet', async ({ page }) => {
  await marker.click();
  const sheet = page.getByTestId('map-sheet');
  // Hovering waits for the opening animation to end.
  await sheet.getByText('Open catch').hover();
  const { y: contentTop } = await sheet.boundingBox();

  await dragDown(page, { x: 195, y: contentTop - 10 }, 350);

  await expect(sheet).toBeHidden();
});
