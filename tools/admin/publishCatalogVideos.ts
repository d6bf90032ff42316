import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Firestore } from 'firebase-admin/firestore';

import { getAssetPath } from '@/lib/domain/asset';
import type { Tutorial } from '@/lib/domain/catalog/tutorial';

import { publishAsset } from './publishAsset';

/** Publishes `<videoDirectory>/<tutorial ID>.mp4` for each `asset:` video that Firestore lacks. */
export async function publishCatalogVideos(
  firestore: Firestore,
  tutorials: readonly Tutorial[],
  videoDirectory: string
): Promise<void> {
  for (const { id, mediaUrl, free } of tutorials) {
    const [scheme, expectedSha256] = mediaUrl.split(':');
    if (scheme !== 'asset') continue;

    const access = { isPaid: !free };
    const asset = await firestore.doc(getAssetPath(expectedSha256)).get();
    if (asset.exists) {
      await asset.ref.update(access);
      continue;
    }

    const videoPath = path.join(videoDirectory, `${id}.mp4`);
    const sha256 = await publishAsset(
      firestore,
      await readFile(videoPath),
      access
    );
    if (sha256 !== expectedSha256) {
      throw new Error(
        `${videoPath} has SHA-256 ${sha256}; mediaUrl is ${mediaUrl}`
      );
    }
  }
}
