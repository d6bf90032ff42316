import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { InsectCard } from '@/components/guide/insects/InsectCard';
import { InsectKeyCard } from '@/components/identify/InsectKeyCard';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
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
        <Card className="px-2">
          <ListRow
            title="Hatch chart"
            subtitle="What hatches when, by region"
            leading={
              <Illustration
                source={SCENE_ILLUSTRATIONS['empty-hatch-log']}
                className="h-[54px] w-[72px]"
              />
            }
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
