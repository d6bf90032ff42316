import { test as baseTest, expect } from '@playwright/test';

/** Chromium logs each refused or offline request, which the app handles. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** A Playwright test that fails when the page logs an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (
        message.type() === 'error' &&
        !FAILED_REQUEST_MESSAGE.test(message.text())
      )
        errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
