import { Asset } from 'expo-asset';

import { startBrowserLiteRt } from './browserModelRuntime';

const assetContext = require.context(
  '../../assets',
  true,
  /\.(webp|png|mp4|tflite)$/
);

/** Stores the assets that a phone has in its binary, so that the preview works with the network off. */
export async function cacheBundledAssets(): Promise<void> {
  const uris = assetContext
    .keys()
    .map((key) => Asset.fromModule(assetContext<number>(key)).uri);
  const cache = await caches.open('bundled-assets');
  await Promise.all([
    navigator.serviceWorker.register('/assetServiceWorker.js'),
    cache.addAll(uris),
    startBrowserLiteRt(),
  ]);
}
