import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Router, text } from 'express';

import type { MockService } from './mockService';

const MEDIA_DIRECTORY = path.join(tmpdir(), 'riseform-media');

function getFilePath(key: string): string {
  return path.join(MEDIA_DIRECTORY, `${encodeURIComponent(key)}.jpg`);
}

function getRemovedFilePath(key: string): string {
  return `${getFilePath(key)}.removed`;
}

async function renameIfExists(oldPath: string, newPath: string): Promise<void> {
  if (existsSync(oldPath)) await rename(oldPath, newPath);
}

/** The files of the fake `MediaStore`. A body is base64, and empty for a missing photo. POST reverts DELETE. */
export const mediaMock: MockService = {
  path: '/media',
  router: Router()
    .put(
      '/:key',
      text({ limit: '2mb' }),
      async ({ params, body }, response) => {
        await mkdir(MEDIA_DIRECTORY, { recursive: true });
        await writeFile(getFilePath(params.key), body, 'base64');
        response.end();
      }
    )
    .get('/:key', async ({ params }, response) => {
      const filePath = getFilePath(params.key);
      response.end(
        existsSync(filePath) ? await readFile(filePath, 'base64') : ''
      );
    })
    .delete('/:key', async ({ params }, response) => {
      await renameIfExists(
        getFilePath(params.key),
        getRemovedFilePath(params.key)
      );
      response.end();
    })
    .post('/:key', async ({ params }, response) => {
      await renameIfExists(
        getRemovedFilePath(params.key),
        getFilePath(params.key)
      );
      response.end();
    }),
};
