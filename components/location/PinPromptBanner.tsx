import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { PinPrompt } from '@/lib/location/pinPrompt';

const BANNERS: Partial<
  Record<PinPrompt['status'], ComponentProps<typeof Banner>>
> = {
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location is off for Riseform',
    message: 'Turn it on, or set the pin yourself.',
  },
  unavailable: {
    icon: 'crosshairs-off',
    title: "GPS can't find you",
    message: 'Check that location is on, or set the pin yourself.',
  },
  coarse: {
    icon: 'crosshairs-question',
    title: 'GPS is only giving a rough position',
    message: 'Use it, try again, or set the pin yourself.',
  },
  pastRecord: {
    icon: 'history',
    title: 'Where was this?',
    message:
      "It may be from somewhere else, so we didn't use where you are now.",
  },
};

export function PinPromptBanner({
  prompt,
}: {
  prompt: PinPrompt;
}): ReactElement | undefined {
  const banner = BANNERS[prompt.status];
  return banner && <Banner tone="warning" {...banner} />;
}
