import type { Page } from '@playwright/test';

/** Presses a provider's button on the welcome screen, and resolves to the mock provider's page. */
export async function openSignInPopup(
  page: Page,
  providerName: 'Apple' | 'Google'
): Promise<Page> {
  const popupEvent = page.waitForEvent('popup');
  await page
    .getByRole('button', { name: `Continue with ${providerName}` })
    .click();
  const popup = await popupEvent;
  await popup.getByRole('heading', { name: 'Choose a test account' }).waitFor();
  return popup;
}
