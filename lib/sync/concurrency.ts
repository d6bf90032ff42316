import pLimit from 'p-limit';

/** Like `Promise.all`, but rejects only after every operation has settled, so none overlaps the next run. */
export async function waitForAll(operations: Promise<void>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

/** Serializes `run`. All calls made during one run share the single run that follows it. */
export function coalesceCalls<Result>(
  run: () => Promise<Result>
): () => Promise<Result> {
  const enqueue = pLimit(1);
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= enqueue(() => {
      nextRun = null;
      return run();
    });
    return nextRun;
  };
}
