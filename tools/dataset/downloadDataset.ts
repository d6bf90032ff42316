import { stringify } from 'csv-stringify/sync';
import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { writeFileAtomically } from '@/tools/classifier/cache';
import {
  INDEX_FILE_NAME,
  type IndexRow,
} from '@/tools/classifier/data/photoIndex';
import { OPEN_DATA_SOURCE } from '@/tools/classifier/data/sources';

import {
  ALLOWED_LICENSES,
  downloadPhoto,
  HttpError,
  type INaturalistOptions,
  type ObservationPhoto,
  searchObservations,
} from './iNaturalist';
import type { ObservationSearch } from './searches';

/** The bucket's responses for a photo that was deleted or relicensed. */
const MISSING_PHOTO_STATUSES = [403, 404];

interface DatasetOptions extends INaturalistOptions {
  outputDirectory: string;
  photosPerClass: number;
  searches: ObservationSearch[];
  logProgress(message: string): void;
}

interface AttributedRow extends IndexRow {
  source_path: string;
  licence: ObservationPhoto['license_code'];
  attribution: string;
}

function hasAllowedLicense({ license_code }: ObservationPhoto): boolean {
  return license_code !== null && ALLOWED_LICENSES.includes(license_code);
}

/** Returns false if the bucket lacks the photo or it cannot be decoded. */
async function savePhoto(
  options: DatasetOptions,
  photo: ObservationPhoto,
  file: string
): Promise<boolean> {
  const filePath = path.join(options.outputDirectory, file);
  if (existsSync(filePath)) return true;
  const bytes = await downloadPhoto(options, photo).catch((error: unknown) => {
    const isMissing =
      error instanceof HttpError &&
      MISSING_PHOTO_STATUSES.includes(error.status);
    if (isMissing) return null;
    throw error;
  });
  if (!bytes?.length) return false;
  const jpeg = await sharp(bytes)
    .autoOrient()
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(() => null);
  if (jpeg) await writeFileAtomically(filePath, jpeg);
  return jpeg !== null;
}

/** Saves one photo per observation, up to the taxon's share of its class. */
async function downloadTaxon(
  options: DatasetOptions,
  { className, taxonNames, lifeStageIds }: ObservationSearch,
  taxonName: string
): Promise<AttributedRow[]> {
  const maxRowCount = Math.ceil(options.photosPerClass / taxonNames.length);
  const observations = searchObservations(options, taxonName, lifeStageIds);
  const rows: AttributedRow[] = [];
  for await (const observation of observations) {
    // The search matches an observation if any one of its photos is allowed.
    const photo = observation.photos.find(hasAllowedLicense);
    if (!photo) continue;
    const file = `${className}/${photo.id}.jpg`;
    if (!(await savePhoto(options, photo, file))) {
      options.logProgress(`Skipped photo ${photo.id}: missing or undecodable`);
      continue;
    }
    rows.push({
      file,
      label: className,
      style: 'field',
      // One observer's photos share a hand, a tray and a camera.
      specimen_group: `inaturalist:${observation.user.login}`,
      source_repo: OPEN_DATA_SOURCE,
      source_path: `https://www.inaturalist.org/observations/${observation.id}`,
      source_label: taxonName,
      licence: photo.license_code,
      attribution: photo.attribution,
    });
    if (rows.length === maxRowCount) break;
  }
  return rows;
}

/**
 * Writes photos and an index that `classifier:train` can read. Photos already in
 * `outputDirectory` are not downloaded again, so a failed run can be resumed.
 */
export async function downloadDataset(options: DatasetOptions): Promise<void> {
  const rows: AttributedRow[] = [];
  for (const search of options.searches) {
    for (const taxonName of search.taxonNames) {
      const taxonRows = await downloadTaxon(options, search, taxonName);
      options.logProgress(
        `${search.className} (${taxonName}): ${taxonRows.length} photos`
      );
      rows.push(...taxonRows);
    }
  }
  await writeFileAtomically(
    path.join(options.outputDirectory, INDEX_FILE_NAME),
    stringify(rows, { header: true, escape_formulas: true })
  );
}
