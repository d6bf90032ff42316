import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

const LOG_INTERVAL = 200;

/** Maps `items` with one task per CPU core, logging progress to stderr. */
export function mapWithProgress<Item, Result>(
  description: string,
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const limit = pLimit(availableParallelism());
  let completedCount = 0;

  async function runTask(item: Item): Promise<Result> {
    const result = await mapItem(item);
    completedCount++;
    if (completedCount % LOG_INTERVAL === 0) {
      console.error(`${description}: ${completedCount}/${items.length}`);
    }
    return result;
  }

  return Promise.all(items.map((item) => limit(runTask, item)));
}
