import type { Page } from '@playwright/test';

/** Changes the connection that the app sees, and not the browser's network. */
export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    (connection) =>
      window.preview.services.connectivity.setConnection(connection),
    { isOnline }
  );
}
