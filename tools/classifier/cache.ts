import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { computeSha256 } from '@/functions/src/shared/computeSha256';

import { CACHE_DIRECTORY } from './paths';

/** A concurrent or later reader never sees a partly written file. */
export async function writeFileAtomically(
  filePath: string,
  data: string | Uint8Array
): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, data);
  await rename(temporaryPath, filePath);
}

/**
 * Memoizes `compute` on disk under the JSON of `key`. Keys cover data and not
 * code: delete `CACHE_DIRECTORY` after changing what `compute` does.
 */
export async function getCached<Value>(
  key: unknown[],
  compute: () => Promise<Value>
): Promise<Value> {
  const fileName = computeSha256(JSON.stringify(key));
  const filePath = path.join(CACHE_DIRECTORY, fileName);
  if (existsSync(filePath)) return deserialize(await readFile(filePath));
  const value = await compute();
  await writeFileAtomically(filePath, serialize(value));
  return value;
}
