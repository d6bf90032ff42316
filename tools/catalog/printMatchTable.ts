/** Prints one JSON line per insect, stage and rise, with the kit linked. */
import { bundledCatalog } from '@/lib/catalog/bundledCatalog';
import { riseTypeSchema } from '@/lib/domain/angling';
import { RISEFORM_KIT_ID } from '@/lib/domain/catalog/kitLayout';
import { buildFlyInventory } from '@/lib/domain/flyBox/flyInventory';
import { matchFlies } from '@/lib/domain/matching/matchFlies';
import { ALL_SPECIMENS } from '@/lib/domain/specimen';

const inventory = buildFlyInventory({
  catalog: bundledCatalog,
  kitId: RISEFORM_KIT_ID,
  customBoxes: [],
  customFlies: [],
  inventoryEntries: [],
});

for (const specimen of ALL_SPECIMENS) {
  for (const riseType of riseTypeSchema.options) {
    const { presentation, flies } = matchFlies(bundledCatalog, inventory, {
      specimen,
      riseType,
      hookSize: null,
      color: null,
    });
    const flyNames = flies.map(({ fly }) => fly.name);
    console.log(
      JSON.stringify({ ...specimen, riseType, presentation, flyNames })
    );
  }
}
