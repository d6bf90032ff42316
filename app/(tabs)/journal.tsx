import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Analytics } from '@/components/analytics/Analytics';
import { CatchLog } from '@/components/catches/CatchLog';
import { HatchLog } from '@/components/hatches/HatchLog';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';

const SECTIONS = [
  { value: 'hatches', label: 'Hatch Log', Content: HatchLog },
  { value: 'catches', label: 'Catch Log', Content: CatchLog },
  { value: 'analytics', label: 'Analytics', Content: Analytics },
];

export default function JournalScreen(): ReactElement {
  const params = useLocalSearchParams();
  const section =
    SECTIONS.find(({ value }) => value === params.section) ?? SECTIONS[0];

  return (
    <TabScreen
      title="Journal"
      trailing={
        <IconButton
          label="Waters"
          icon="waves"
          onPress={() => router.push('/waters')}
        />
      }
    >
      <View className="px-4 pb-2">
        <SegmentedControl
          label="Journal section"
          options={SECTIONS}
          value={section.value}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      <View className="flex-1">
        <section.Content />
      </View>
    </TabScreen>
  );
}
