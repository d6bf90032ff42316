import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';

/** The card below the grid. With large text it scrolls, so that the grid keeps half of the height. */
export function SlotCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="max-h-[50%]">
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 p-2"
      >
        {children}
      </ScrollView>
    </Card>
  );
}
