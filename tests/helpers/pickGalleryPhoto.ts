/** Picks `buffer` in the browser preview's gallery. */
export async function pickGalleryPhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /gallery/i }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
