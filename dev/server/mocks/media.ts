import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Router, text } from 'express';

import type { MockService } from './mockService';

const MEDIA_DIRECTORY = path.join(tmpdir(), 'riseform-media');

function getFilePath(key: string): string {
  return path.join(MEDIA_DIRECTORY, `${encodeURIComponent(key)}.jpg`);
}

/** The files of the fake `MediaStore`. A body is base64, and empty for a missing photo. */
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
      await rm(getFilePath(params.key), { force: true });
      response.end();
    }),
};
