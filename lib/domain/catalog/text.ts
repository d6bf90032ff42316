import { noteSchema } from '../records/fields';

/** Catalog text that a screen shows, which is never blank. */
export const textSchema = noteSchema.min(1);
