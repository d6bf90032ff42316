import path from 'node:path';

import express from 'express';

import type { MockService } from './mockService';

const packageDirectory = path.dirname(
  require.resolve('@litertjs/core/package.json')
);

/** Serves the WebAssembly files of the browser's model runtime. */
export const liteRtFiles: MockService = {
  path: '/litert',
  router: express.static(path.join(packageDirectory, 'wasm')),
};
