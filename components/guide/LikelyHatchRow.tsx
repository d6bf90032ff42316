import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import {
  listHatchesInSeason,
  type HatchConditions,
} from '@/lib/domain/hatches/likelyHatches';
import { countStockedFlies } from '@/lib/domain/hatches/stockedFlies';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

import { LikelyHatchCard } from './LikelyHatchCard';

const MAX_HATCH_COUNT = 5;
const CARD_GAP = 10;
/** The visible part of the next card, which shows that the row scrolls. */
const NEXT_CARD_VISIBLE_WIDTH = 36;

const styles = StyleSheet.create({
  row: { marginHorizontal: -SCREEN_PADDING, marginVertical: -4 },
  content: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 4,
  },
});

/** Memoized, because it scans every fly and its parent renders on each change of focus. */
export const LikelyHatchRow = memo(function LikelyHatchRow(
  conditions: HatchConditions
): ReactElement {
  const hatches = listHatchesInSeason(useCatalog(), conditions);
  const inventory = useFlyInventory();
  const { width } = useWindowDimensions();
  const cardWidth = width - SCREEN_PADDING - CARD_GAP - NEXT_CARD_VISIBLE_WIDTH;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {hatches.slice(0, MAX_HATCH_COUNT).map((hatch) => (
        <LikelyHatchCard
          key={hatch.id}
          hatch={hatch}
          stockedFlyCount={countStockedFlies(inventory, hatch)}
          width={cardWidth}
        />
      ))}
    </ScrollView>
  );
});
