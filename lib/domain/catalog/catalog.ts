import { z } from 'zod';

import { adviceSchema } from './advice';
import { flyPatternSchema } from './flyPattern';
import { insectGroupSchema, insectSchema } from './insect';
import { checkCatalogIntegrity } from './integrity';
import { kitLayoutSchema } from './kitLayout';
import { namedHatchSchema } from './namedHatch';
import { presentationGuideSchema } from './presentationGuide';
import { tutorialSchema } from './tutorial';

const catalogFieldsSchema = z.object({
  version: z.int().min(1),
  insectGroups: z.array(insectGroupSchema).min(1),
  insects: z.array(insectSchema).min(1),
  flyPatterns: z.array(flyPatternSchema).min(1),
  kitLayouts: z.array(kitLayoutSchema).min(1),
  advice: z.array(adviceSchema).min(1),
  presentations: z.array(presentationGuideSchema).min(1),
  hatches: z.array(namedHatchSchema).min(1),
  tutorials: z.array(tutorialSchema).min(1),
});
export type Catalog = z.infer<typeof catalogFieldsSchema>;

/** Validates the fields and the cross-references of a bundled or downloaded catalog. */
export const catalogSchema = catalogFieldsSchema.superRefine(
  (catalog, context) => {
    for (const message of checkCatalogIntegrity(catalog)) {
      context.addIssue({ code: 'custom', message });
    }
  }
);
