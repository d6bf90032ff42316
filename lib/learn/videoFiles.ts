import { downloadAsset } from '@/lib/api/assets';
import type { Services } from '@/lib/services/services';

export function getVideoPath(sha256: string): string {
  return `videos/${sha256}.mp4`;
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
