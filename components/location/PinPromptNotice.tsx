import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/account/SceneThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import type { PinPrompt } from '@/lib/location/pinPrompt';

const NOTICES: Partial<
  Record<PinPrompt['status'], { title: string; subtitle: string }>
> = {
  denied: {
    title: 'Location is off for Riseform',
    subtitle: 'Turn it on, or set the pin yourself.',
  },
  unavailable: {
    title: "GPS can't find you",
    subtitle: 'Check that location is on, or set the pin yourself.',
  },
  coarse: {
    title: 'GPS only has a rough position',
    subtitle: 'Use it, try again, or set the pin yourself.',
  },
  pastRecord: {
    title: 'Where was this?',
    subtitle: "You may have moved since, so we didn't use where you are now.",
  },
};

export function PinPromptNotice({
  prompt,
}: {
  prompt: PinPrompt;
}): ReactElement | null {
  const notice = NOTICES[prompt.status];
  if (!notice) return null;
  return (
    <View
      aria-live="polite"
      className="rounded-card bg-primary-surface px-3 py-1"
    >
      <ListRow {...notice} leading={<SceneThumbnail scene="location" />} />
    </View>
  );
}
