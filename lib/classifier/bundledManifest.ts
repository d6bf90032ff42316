import manifestJson from '@/assets/model/manifest.json';
import { modelManifestSchema } from '@/lib/classifier/manifest';

/** The manifest of `assets/model/classifier.tflite`. */
export const bundledManifest = modelManifestSchema.parse(manifestJson);
