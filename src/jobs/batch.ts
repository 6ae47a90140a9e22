import type { Run } from '@/types/job';
import { Problem, toProblem } from '@/types/problem';

export const MAX_PHOTOS = 100;

export type Settled<Item, Value> = { item: Item; value: Value } | { item: Item; problem: Problem };

/** One at a time. A failure does not stop the rest; after a cancel they settle as `cancelled`. */
export async function runEach<Item, Value>(
  items: readonly Item[],
  work: (item: Item, run: Run) => Promise<Value>,
  { signal, onProgress }: Run = {}
): Promise<Settled<Item, Value>[]> {
  async function settle(item: Item, index: number): Promise<Settled<Item, Value>> {
    if (signal?.aborted) return { item, problem: new Problem('cancelled') };
    const run: Run = {
      signal,
      onProgress: ({ stage, fraction }) =>
        onProgress?.({ stage, fraction: (index + fraction) / items.length })
    };
    try {
      return { item, value: await work(item, run) };
    } catch (error) {
      return { item, problem: toProblem(error) };
    }
  }

  const results: Settled<Item, Value>[] = [];
  for (const item of items) results.push(await settle(item, results.length));
  return results;
}
