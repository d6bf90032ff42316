import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BoxForm } from '@/components/flyBox/boxForm/BoxForm';
import { navigateBack } from '@/lib/navigation';

function openBox(boxId: string): void {
  router.dismissTo(`/fly-box?section=${boxId}`);
}

/** Saving opens the new box when `origin` is the Fly Box tab, and otherwise returns to the previous screen. */
export default function NewBoxScreen(): ReactElement {
  const { origin } = useLocalSearchParams();
  return <BoxForm onSaved={origin === 'fly-box' ? openBox : navigateBack} />;
}
