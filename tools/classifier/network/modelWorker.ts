import { loadModelBytes } from '@/functions/src/secondOpinion/inference/nodeModelRuntime';

/** The first message is the model file; each later one is the inputs of a run. */
process.once('message', async (modelBytes: Uint8Array) => {
  const model = await loadModelBytes(modelBytes);
  process.on('message', async (inputBuffers: ArrayBuffer[]) => {
    process.send?.(await model.run(inputBuffers));
  });
  process.send?.([]);
});
