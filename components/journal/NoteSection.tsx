import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function NoteSection({ note }: { note: string }): ReactElement | null {
  if (note === '') return null;
  return (
    <Section title="Note">
      <Card className="p-4">
        <Text selectable>{note}</Text>
      </Card>
    </Section>
  );
}
