import sharp from 'sharp';

import { createJpegDataUri } from '@/functions/src/secondOpinion/inference/sharpImageEditor';
import { BRAND_COLORS } from '@/lib/theme/tokens';

export const NYMPH_ILLUSTRATION_PATH =
  'assets/illustrations/insects/mayfly-nymph.webp';

/** Returns a sharp pipeline for the app's own mayfly nymph, which stands in for a photo. */
export function loadNymphPhoto() {
  return sharp(NYMPH_ILLUSTRATION_PATH)
    .flatten({ background: BRAND_COLORS['illustration-background'] })
    .jpeg();
}

/** Returns a sharp pipeline for the app's own rising trout, which stands in for a catch photo. */
export function loadTroutPhoto() {
  return sharp('assets/illustrations/scenes/paywall.webp').jpeg();
}

export function loadBlurredPhoto() {
  return loadNymphPhoto().blur(40);
}

export async function createDataUri(photo) {
  return createJpegDataUri(await photo.toBuffer());
}
