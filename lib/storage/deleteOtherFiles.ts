import type { FileStore } from '@/lib/services/fileStore';

/** Deletes each file in `directory` that is not in `keptPaths`. */
export async function deleteOtherFiles(
  files: FileStore,
  directory: string,
  keptPaths: string[]
): Promise<void> {
  for (const path of await files.listFiles(directory)) {
    if (!keptPaths.includes(path)) await files.deleteFile(path);
  }
}
