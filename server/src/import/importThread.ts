import {Worker} from 'node:worker_threads';
import type {ImportOptions} from './importFiles';
import type {Outcome} from './summary';

/**
 * Given gigabytes, V8 lets the garbage of counted files grow to four times the
 * live data. Under these limits it collects early, and the largest file fits.
 */
const HEAP_LIMITS = {
  maxOldGenerationSizeMb: 1536,
  maxYoungGenerationSizeMb: 48,
};

export interface ImportJob extends Omit<ImportOptions, 'onProgress'> {
  /** Files, or folders of them. */
  paths: string[];
  /** The percent of a file between two reports of progress. */
  progressStep: number;
}

export interface Progress {
  name: string;
  percent: number;
}

export type ImportMessage = Progress | Outcome[];

/** Runs an import in a thread, which is how Node lets a program size a heap. */
export const importInThread = (
  job: ImportJob,
  onProgress: (progress: Progress) => void,
): Promise<Outcome[]> =>
  new Promise((resolve, reject) => {
    new Worker(new URL('importWorker.js', import.meta.url), {
      workerData: job,
      resourceLimits: HEAP_LIMITS,
    })
      .on('message', (message: ImportMessage) =>
        Array.isArray(message) ? resolve(message) : onProgress(message),
      )
      .on('error', reject);
  });
