import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

import type { LoadedModel } from '@/lib/services/modelRuntime';

export type RunnableModel = Pick<LoadedModel, 'run'>;

function startWorker(): ChildProcess {
  const worker = fork(require.resolve('./modelWorker'), {
    serialization: 'advanced',
  });
  worker.once('exit', (code, signal) => {
    if (worker.killed) return;
    // Rejects the pending `once(worker, 'message')`.
    worker.emit(
      'error',
      new Error(`Model worker exited with ${signal ?? code}`)
    );
  });
  return worker;
}

async function callWorker(
  worker: ChildProcess,
  message: Uint8Array | ArrayBuffer[]
): Promise<ArrayBuffer[]> {
  worker.send(message);
  const [reply] = await once(worker, 'message');
  return reply;
}

/**
 * Loads the model in one process per CPU core, since LiteRT is single-threaded
 * in Node, and stops the processes when `runTask` settles.
 */
export async function runWithModelPool<Result>(
  modelBytes: Uint8Array,
  runTask: (model: RunnableModel) => Promise<Result>
): Promise<Result> {
  const workers = Array.from({ length: availableParallelism() }, startWorker);
  const idleWorkers = new Set(workers);
  const limit = pLimit(workers.length);

  async function runOnIdleWorker(
    inputBuffers: ArrayBuffer[]
  ): Promise<ArrayBuffer[]> {
    const [worker] = idleWorkers;
    idleWorkers.delete(worker);
    const outputBuffers = await callWorker(worker, inputBuffers);
    idleWorkers.add(worker);
    return outputBuffers;
  }

  try {
    await Promise.all(workers.map((worker) => callWorker(worker, modelBytes)));
    return await runTask({ run: (buffers) => limit(runOnIdleWorker, buffers) });
  } finally {
    workers.forEach((worker) => worker.kill());
  }
}
