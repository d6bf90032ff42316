import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorSwatch } from '@/components/flies/ColorSwatch';
import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { BODY_COLOR_LABELS } from '@/lib/domain/angling';
import { formatHookSizeRange } from '@/lib/domain/catalog/hookSize';
import type { Insect } from '@/lib/domain/catalog/insect';

export function InsectNotes({ insect }: { insect: Insect }): ReactElement {
  const hookSizes = formatHookSizeRange(insect.hookSizeRange);
  return (
    <Section
      title="On the water"
      trailing={<Badge label={`Hooks ${hookSizes}`} tone="primary" />}
    >
      <Text>{insect.notes}</Text>
      <View accessible className="flex-row flex-wrap gap-x-3.5 gap-y-1.5">
        {insect.colors.map((color) => (
          <View key={color} className="flex-row items-center gap-1.5">
            <ColorSwatch color={color} />
            <Text variant="detail" color="muted-foreground">
              {BODY_COLOR_LABELS[color]}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
