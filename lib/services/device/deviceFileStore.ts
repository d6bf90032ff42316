import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';
import { deleteTemporaryFiles } from './temporaryFiles';

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

export const deviceFileStore: FileStore = {
  async writeFile(path, bytes) {
    // A full disk or a terminated process must not leave a partial file at `path`.
    const temporaryFile = new File(Paths.document, 'incomplete-write');
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(bytes);

    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({
      intermediates: true,
      idempotent: true,
    });
    findFile(path)?.delete();
    temporaryFile.move(destination);
  },

  readFile: async (path) => findFile(path)?.bytes() ?? null,

  getFileUri: async (path) => findFile(path)?.uri ?? null,

  deleteFile: async (path) => findFile(path)?.delete(),

  deleteTemporaryFiles,

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory.list().map((file) => `${directoryPath}/${file.name}`);
  },
};
