import {setMaxListeners} from 'node:events';
import type {Job} from './pacer';

// An answer is counted and dropped as it arrives, so these also bound memory.
const CALLS_AT_ONCE = {user: 20, background: 8};

/** Works through the items side by side; the first failure stops the rest. */
export async function inParallel<Item>(
  items: Item[],
  job: Job,
  work: (item: Item, job: Job) => Promise<unknown>,
): Promise<void> {
  const failed = new AbortController();
  const signal = AbortSignal.any([job.signal, failed.signal]);
  setMaxListeners(0, signal);
  const queue = items.values();
  await Promise.all(
    Array.from({length: CALLS_AT_ONCE[job.priority]}, async () => {
      try {
        for (const item of queue) {
          signal.throwIfAborted();
          await work(item, {priority: job.priority, signal});
        }
      } catch (error) {
        failed.abort(error);
      }
    }),
  );
  if (failed.signal.aborted) {
    throw failed.signal.reason;
  }
}
