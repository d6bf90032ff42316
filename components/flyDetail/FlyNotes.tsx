import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Fly } from '@/lib/domain/records/flyBox';

const NOTES = [
  { fieldName: 'presentation', title: 'Presentation', icon: 'waves' },
  {
    fieldName: 'conditions',
    title: 'Best conditions',
    icon: 'weather-partly-cloudy',
  },
  { fieldName: 'rigging', title: 'Rigging tips', icon: 'hook' },
] as const;

export function FlyNotes({ fly }: { fly: Fly }): ReactElement | null {
  const notes = NOTES.filter(({ fieldName }) => fly[fieldName] !== '');
  if (notes.length === 0) return null;

  return (
    <Section title="How to fish it">
      <Card className="gap-4 p-4">
        {notes.map(({ fieldName, title, icon }) => (
          <View key={fieldName} className="flex-row gap-3">
            <IconDisc icon={icon} />
            <View className="flex-1 gap-0.5">
              <Text variant="label">{title}</Text>
              <Text color="muted-foreground">{fly[fieldName]}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
