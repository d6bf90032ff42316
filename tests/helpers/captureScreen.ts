import { mkdir } from 'node:fs/promises';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import {
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
} from '@/lib/theme/tokens';

import { findAccessibilityViolations, findSmallTargets } from './auditScreen';

const OUTPUT_DIRECTORY = 'screenshots';
const LAYOUT_DELAY_MS = 350;

const LARGE_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
/** Shows the content that a phone reaches by scrolling. */
const FULL_PAGE = { ...LARGE_PHONE, height: 1700 };

/** Imitates the phone's largest text size, which a browser lacks. */
const LARGE_TEXT_STYLE = `
  :is(div, h1)[dir=auto]:not([aria-hidden]) { zoom: ${MAX_FONT_SCALE}; }
  input, textarea { font-size: ${MAX_FONT_SCALE}rem !important; }
  [class*='text-[20px]'] { zoom: ${MAX_HEADING_FONT_SCALE} !important; }
  [class*='text-[28px]'], [class*='text-[40px]'], h1.text-center[class*='text-[17px]'],
  :is([role=tab], [role=radiogroup].rounded-full) [dir=auto]:not([aria-hidden]) { zoom: ${MAX_TITLE_FONT_SCALE} !important; }`;

async function applyVariant(
  page,
  session,
  { width, height, insets },
  colorScheme
) {
  await page.emulateMedia({ colorScheme });
  // react-native-web misses a theme change that shares a frame with a resize.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility()
    )
  );
}

/**
 * Audits the current screen and saves it at both phone sizes in both themes.
 * `sheets/` holds those four side by side, followed by the screen at 200% text.
 */
export async function captureScreen(page, name) {
  const session = await page.context().newCDPSession(page);
  const saveScreenshot = (variantName) =>
    page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${name}.png` });

  const images = [];
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    for (const colorScheme of ['light', 'dark']) {
      await applyVariant(page, session, phone, colorScheme);
      images.push(
        await saveScreenshot(`${phone.width}x${phone.height}-${colorScheme}`)
      );
      if (phone === LARGE_PHONE) {
        expect
          .soft(
            await findAccessibilityViolations(page),
            `${name}, ${colorScheme}`
          )
          .toEqual([]);
      }
    }
  }
  expect.soft(await findSmallTargets(page), name).toEqual([]);

  await applyVariant(page, session, LARGE_PHONE, 'light');
  const styleTag = await page.addStyleTag({ content: LARGE_TEXT_STYLE });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  images.push(await page.screenshot());
  await styleTag.evaluate((element) => element.remove());

  await applyVariant(page, session, FULL_PAGE, 'light');
  await saveScreenshot('full-page');
  await applyVariant(page, session, LARGE_PHONE, 'light');

  await mkdir(`${OUTPUT_DIRECTORY}/sheets`, { recursive: true });
  await sharp(images, {
    join: { across: images.length, shim: 12, background: '#8A949C' },
  }).toFile(`${OUTPUT_DIRECTORY}/sheets/${name}.png`);
}
