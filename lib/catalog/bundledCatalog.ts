import advice from '@/catalog/advice.json';
import flyPatterns from '@/catalog/flies.json';
import hatches from '@/catalog/hatches.json';
import insectData from '@/catalog/insects.json';
import kitLayouts from '@/catalog/kit-layouts.json';
import presentations from '@/catalog/presentations.json';
import tutorials from '@/catalog/tutorials.json';
import versionData from '@/catalog/version.json';
import { type Catalog, catalogSchema } from '@/lib/domain/catalog/catalog';

export const bundledCatalog: Catalog = catalogSchema.parse({
  version: versionData.version,
  insectGroups: insectData.groups,
  insects: insectData.insects,
  flyPatterns,
  kitLayouts,
  advice,
  presentations,
  hatches,
  tutorials,
});
