import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { Chip } from '@/components/ui/Chip';
import type { FlyInventory } from '@/lib/domain/flyBox/flyInventory';

import { BoxChips } from './BoxChips';
import { BoxView } from './BoxView';
import { FirstRunCard } from './FirstRunCard';
import { AllPatterns } from './lists/AllPatterns';
import { MyFlies } from './lists/MyFlies';

const LIST_SECTIONS = [
  { id: 'my-flies', label: 'My flies' },
  { id: 'patterns', label: 'All patterns' },
];

function selectSection(section: string): void {
  router.setParams({ section });
}

/** The body of the Fly Box tab. The route's `section` is the ID of a box or of a list. */
export function FlyBoxSections({
  inventory,
}: {
  inventory: FlyInventory;
}): ReactElement {
  const { boxes } = inventory;
  const { section } = useLocalSearchParams();
  const tabBarInset = useTabBarInset();
  const sectionId =
    [...boxes, ...LIST_SECTIONS].find(({ id }) => id === section)?.id ??
    boxes.at(0)?.id ??
    'patterns';
  const box = boxes.find(({ id }) => id === sectionId);

  return (
    <>
      <View className="px-4 pb-1">
        <BoxChips boxes={boxes} selectedId={sectionId} onSelect={selectSection}>
          {LIST_SECTIONS.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              isSelected={id === sectionId}
              onPress={() => selectSection(id)}
            />
          ))}
        </BoxChips>
      </View>
      {box && (
        <BoxView
          box={box}
          bottomInset={tabBarInset}
          onOpenBox={selectSection}
        />
      )}
      {sectionId === 'my-flies' && <MyFlies inventory={inventory} />}
      {sectionId === 'patterns' && (
        <AllPatterns header={boxes.length === 0 && <FirstRunCard />} />
      )}
    </>
  );
}
