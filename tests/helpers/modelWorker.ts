import { nodeModelRuntime } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';

const modelsByUri = new Map();

export async function loadModel(uri) {
  if (!modelsByUri.has(uri))
    modelsByUri.set(uri, await nodeModelRuntime.loadModel(uri));
  const { inputs, outputs } = modelsByUri.get(uri);
  return { inputs, outputs };
}

export function runModel(uri, inputBuffers) {
  return modelsByUri.get(uri).run(inputBuffers);
}
