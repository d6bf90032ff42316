import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { CLASS_NAMES, type ClassName } from './classes';
import { NO_ANIMAL_SOURCES } from './sources';

export const INDEX_FILE_NAME = 'index.csv';

const indexRowSchema = z.object({
  file: z.string(),
  label: z.enum([
    ...CLASS_NAMES,
    'mosquito_adult',
    'mosquito_emerger',
    'mosquito_larva',
    'negative',
  ]),
  style: z.enum(['field', 'tray', 'lab']),
  specimen_group: z.string(),
  source_repo: z.string(),
  source_label: z.string(),
});
export type IndexRow = z.infer<typeof indexRowSchema>;

export interface Photo {
  /** The path relative to the photo directory; identifies the photo. */
  file: string;
  absolutePath: string;
  className: ClassName;
  style: IndexRow['style'];
  /** Shared by all photos of one animal. */
  specimenGroup: string;
  source: string;
}

const ANT_SOURCE_LABEL = /^(ants|familia-Formicidae)$/;
const BEETLE_SOURCE_LABEL =
  /^(beetle|Coleoptera|familia-(Carab|Cerambyc|Chrysomel|Coccinell|Curculion|Scarabae)idae)$/;

function getNegativeClass(row: IndexRow): ClassName {
  if (NO_ANIMAL_SOURCES.includes(row.source_repo)) return 'no_animal';
  if (ANT_SOURCE_LABEL.test(row.source_label)) return 'ant';
  if (BEETLE_SOURCE_LABEL.test(row.source_label)) return 'beetle';
  return row.source_label === 'Araneae' ? 'spider' : 'other_invertebrate';
}

function getClassName(row: IndexRow): ClassName {
  switch (row.label) {
    case 'negative':
      return getNegativeClass(row);
    case 'mosquito_adult':
      return 'midge_adult';
    case 'mosquito_emerger':
    case 'mosquito_larva':
      return 'midge_larva';
    default:
      return row.label;
  }
}

export async function readPhotoIndex(photoDirectory: string): Promise<Photo[]> {
  const csv = await readFile(path.join(photoDirectory, INDEX_FILE_NAME));
  const rows = z.array(indexRowSchema).parse(parse(csv, { columns: true }));
  return rows.map((row) => ({
    file: row.file,
    absolutePath: path.resolve(photoDirectory, row.file),
    className: getClassName(row),
    style: row.style,
    specimenGroup: row.specimen_group,
    source: row.source_repo,
  }));
}
