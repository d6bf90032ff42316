import type { Page } from '@playwright/test';

/** Picks `photo`, a file path or its bytes, in the browser preview's gallery. */
export async function pickGalleryPhoto(
  page: Page,
  photo: string | Buffer
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /gallery/i }).click();
  const file =
    typeof photo === 'string'
      ? photo
      : { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo };
  await (await fileChooser).setFiles(file);
}
