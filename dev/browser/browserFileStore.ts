import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/lib/services/fileStore';

const store = createStore('riseform-files', 'files');

async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
}

export const browserFileStore: FileStore = {
  readFile,
  writeFile: (path, bytes) => set(path, bytes, store),
  async getFileUri(path) {
    const bytes = await readFile(path);
    return bytes && URL.createObjectURL(new Blob([bytes]));
  },
  deleteFile: (path) => del(path, store),
  deleteTemporaryFiles: async () => undefined,
  async listFiles(directory) {
    const paths = await keys<string>(store);
    return paths.filter((path) => path.startsWith(`${directory}/`));
  },
};
