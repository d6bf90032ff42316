import { Worker } from 'jest-worker';

import type { ModelRuntime } from '@/lib/services/modelRuntime';

let worker;

afterAll(() => worker?.end());

/** Runs the real model in a child process, because LiteRT does not start with React Native's globals. */
export const workerModelRuntime: ModelRuntime = {
  async loadModel(uri) {
    worker ??= new Worker(require.resolve('./modelWorker'), {
      numWorkers: 1,
      exposedMethods: ['loadModel', 'runModel'],
      forkOptions: { execArgv: ['--import', 'tsx'], serialization: 'advanced' },
    });
    return {
      ...(await worker.loadModel(uri)),
      run: (inputBuffers) => worker.runModel(uri, inputBuffers),
    };
  },
};
