import type { FileStore } from '@/lib/services/fileStore';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    writeFile: async (path, bytes) => void files.set(path, bytes),
    readFile: async (path) => files.get(path) ?? null,
    getFileUri: async (path) =>
      files.has(path) ? `file:///documents/${path}` : null,
    deleteFile: async (path) => void files.delete(path),
    deleteTemporaryFiles: async () => undefined,
    listFiles: async (directory) =>
      [...files.keys()].filter((path) => path.startsWith(`${directory}/`)),
  };
}
