import { downloadAsset } from '@/lib/api/assets';
import { parseMediaUrl, type Tutorial } from '@/lib/domain/catalog/tutorial';
import type { FileStore } from '@/lib/services/fileStore';
import type { Services } from '@/lib/services/services';
import { deleteOtherFiles } from '@/lib/storage/deleteOtherFiles';

const VIDEOS_DIRECTORY = 'videos';

export function getVideoPath(sha256: string): string {
  return `${VIDEOS_DIRECTORY}/${sha256}.mp4`;
}

export async function downloadVideo(
  { files, firebase }: Pick<Services, 'files' | 'firebase'>,
  sha256: string
): Promise<void> {
  const bytes = await downloadAsset(firebase.firestore, sha256);
  const path = getVideoPath(sha256);
  try {
    await files.writeFile(path, bytes);
  } catch (error) {
    // A partial file would be mistaken for a finished download.
    await files.deleteFile(path);
    throw error;
  }
}

/** Deletes each downloaded video that none of `tutorials` refers to. */
export function deleteReplacedVideos(
  files: FileStore,
  tutorials: Tutorial[]
): Promise<void> {
  const currentPaths = tutorials
    .map(({ mediaUrl }) => parseMediaUrl(mediaUrl))
    .filter((media) => media.kind === 'asset')
    .map(({ sha256 }) => getVideoPath(sha256));
  return deleteOtherFiles(files, VIDEOS_DIRECTORY, currentPaths);
}
