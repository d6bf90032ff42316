import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  steps: string[];
  currentStepIndex?: number;
}

export function StepList({
  title,
  steps,
  currentStepIndex,
}: Props): ReactElement {
  return (
    <Section title={title}>
      <Card className="p-1.5">
        {steps.map((step, index) => {
          const isCurrent = index === currentStepIndex;
          return (
            <View
              key={index}
              accessible
              className={clsx(
                'flex-row items-start gap-3 rounded-xl p-2.5',
                isCurrent ? 'bg-primary-surface' : 'bg-surface'
              )}
            >
              <View
                className={clsx(
                  'min-h-7 min-w-7 items-center justify-center rounded-full px-2',
                  isCurrent ? 'bg-primary' : 'bg-surface-muted'
                )}
              >
                <Text
                  variant="tag"
                  color={isCurrent ? 'primary-foreground' : 'foreground'}
                >
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1 pt-0.5">{step}</Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
