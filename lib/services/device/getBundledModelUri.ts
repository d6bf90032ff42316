import { Asset } from 'expo-asset';

import bundledModel from '@/assets/model/classifier.tflite';

/** Resolves to a `file://` URI. In an Android release, the asset itself has only a resource name. */
export async function getBundledModelUri(): Promise<string> {
  const { localUri } = await Asset.fromModule(bundledModel).downloadAsync();
  if (localUri === null) throw new Error('classifier.tflite has no localUri');
  return localUri;
}
