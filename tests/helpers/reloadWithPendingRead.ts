/** Reloads the preview with its records still loading. Returns a function that fails the load. */
export async function reloadWithPendingRead(page) {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'preview', {
      set({ services }) {
        const pendingRead = new Promise(
          (_, reject) => (window.rejectRead = reject)
        );
        services.storage.multiGet = () => pendingRead;
      },
    })
  );
  await page.reload();
  return () =>
    page.evaluate(() => window.rejectRead(new Error('Storage is unreadable')));
}
