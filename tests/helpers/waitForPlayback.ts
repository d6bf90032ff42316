import type { Page } from '@playwright/test';

/** Waits until the page's video has decoded frames and is advancing. */
export async function waitForPlayback(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return (
      video && video.videoWidth > 0 && video.currentTime > 0 && !video.paused
    );
  });
}
