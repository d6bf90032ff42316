import type { Page } from '@playwright/test';

import type { Scenario } from '@/dev/scenario';

/** Opens the browser preview at `path` and waits for its first screen. */
export async function openApp(
  page: Page,
  path = '/',
  scenario: Scenario = {}
): Promise<void> {
  await page.addInitScript(`window.scenario = ${JSON.stringify(scenario)}`);
  // Against a running Metro server, Fast Refresh would reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  const pageError = new Promise((_, reject) => page.once('pageerror', reject));
  const firstScreen = page
    .goto(path)
    .then(() => page.getByRole('heading').first().waitFor({ timeout: 90_000 }));
  await Promise.race([firstScreen, pageError]);
}
