// Generated file. Do not edit.
import noneWebp from './none.webp';
import subsurfaceWebp from './subsurface.webp';
import sippingWebp from './sipping.webp';
import splashyWebp from './splashy.webp';
import leapingWebp from './leaping.webp';

export const RISE_ILLUSTRATIONS: Record<string, number> = {
  none: noneWebp,
  subsurface: subsurfaceWebp,
  sipping: sippingWebp,
  splashy: splashyWebp,
  leaping: leapingWebp,
};
