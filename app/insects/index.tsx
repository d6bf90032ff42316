import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InsectCard } from '@/components/guide/insects/InsectCard';
import { InsectKeyCard } from '@/components/identify/InsectKeyCard';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCatalog } from '@/hooks/useCatalog';

export default function BugGuideScreen(): ReactElement {
  const { insects } = useCatalog();
  const sections = [
    {
      title: 'Insects that hatch',
      insects: insects.filter(({ group }) => group !== 'other'),
    },
    {
      title: 'Other trout food',
      insects: insects.filter(({ group }) => group === 'other'),
    },
  ];

  return (
    <Screen title="Bug Guide">
      <View className="gap-2.5">
        <InsectKeyCard />
        <Card className="px-3 py-1">
          <ListRow
            title="Hatch chart"
            subtitle="What hatches when, by region"
            leading={<IconDisc icon="chart-gantt" />}
            onPress={() => router.push('/hatch-chart')}
          />
        </Card>
      </View>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <View className="flex-row flex-wrap justify-between gap-y-2.5">
            {section.insects.map((insect) => (
              <InsectCard key={insect.id} insect={insect} />
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}
