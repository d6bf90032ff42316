import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Insect } from '@/lib/domain/catalog/insect';

import { SpecimenThumbnail } from '../SpecimenThumbnail';

export function LifeCycle({
  insect: { id, stageGuides },
}: {
  insect: Insect;
}): ReactElement {
  return (
    <Section title="Life cycle">
      <Card className="px-3 pt-3">
        {stageGuides.map(({ stage, label, lifeCycle }, index) => (
          <View key={stage} accessible className="flex-row gap-3">
            <View className="min-h-[60px] items-center">
              <SpecimenThumbnail
                specimen={{ insectId: id, stage }}
                className="h-12 w-16"
              />
              {index < stageGuides.length - 1 && (
                <View className="w-0.5 grow bg-border" />
              )}
            </View>
            <View className="flex-1 gap-0.5 pb-3.5">
              {stageGuides.length > 1 && (
                <Text variant="label">
                  {index + 1}. {label}
                </Text>
              )}
              <Text variant="detail" color="muted-foreground">
                {lifeCycle}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}
