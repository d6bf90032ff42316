import type { ReactElement } from 'react';

import type { FormDraft } from '@/hooks/useFormDraft';

import { Banner } from './Banner';

export function DraftBanner({
  draft,
}: {
  draft: FormDraft;
}): ReactElement | null {
  if (draft.status !== 'restored') return null;
  return (
    <Banner
      icon="history"
      title="We kept your unsaved changes"
      action={{ label: 'Discard', onPress: draft.discardDraft }}
    />
  );
}
