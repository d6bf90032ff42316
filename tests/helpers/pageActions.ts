import type { Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Changes the connection that the app sees, and not the browser's network. */
export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate(
    (connection) =>
      window.preview.services.connectivity.setConnection(connection),
    { isOnline }
  );
}
