import {setMaxListeners} from 'node:events';
import type {BuildProgress} from '@sba/core';
import type {Context} from '../context';
import {Backoff} from '../storeService/backoff';
import type {CountJob} from '../storeService/countArea';
import {ServiceFailure} from '../storeService/failure';
import type {Priority} from '../storeService/pacer';
import {timings} from '../storeService/timings';

export type Outcome = 'done' | 'failed' | 'running';

/** Work with the service that outlives the request which started it. */
export class Task {
  private readonly startedAt = performance.now();

  constructor(
    readonly progress: BuildProgress,
    readonly finished: Promise<Outcome>,
  ) {}

  /** Waits as long as a phone can, or briefly once the task is overdue. */
  wait(): Promise<Outcome> {
    const left = this.startedAt + timings.firstWait - performance.now();
    return this.waitUpTo(Math.max(left, timings.shortWait));
  }

  waitBriefly(): Promise<Outcome> {
    return this.waitUpTo(timings.shortWait);
  }

  private waitUpTo(ms: number): Promise<Outcome> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, ms, 'running');
      void this.finished.then(outcome => {
        clearTimeout(timer);
        resolve(outcome);
      });
    });
  }
}

/** This server's tasks. Callers who ask for the same one share it. */
export class Tasks {
  private readonly running = new Map<string, Task>();
  private readonly stopping = new AbortController();
  private readonly backoff: Backoff;

  constructor(
    private readonly context: Context,
    private readonly afterEach: () => Promise<void>,
  ) {
    this.backoff = new Backoff(() => context.now());
    setMaxListeners(0, this.stopping.signal);
  }

  /** The name says what the task does, as in "build dong 30170640". */
  start(
    name: string,
    priority: Priority,
    work: (job: CountJob) => Promise<unknown>,
  ): Task {
    let task = this.running.get(name);
    if (!task) {
      const {signal} = this.stopping;
      const progress = {pagesDone: 0, pagesTotal: 0};
      if (signal.aborted || this.backoff.resting(name)) {
        return new Task(progress, Promise.resolve('failed'));
      }
      const outcome = this.run(name, () => work({priority, signal, progress}));
      task = new Task(
        progress,
        outcome.finally(() => this.running.delete(name)),
      );
      this.running.set(name, task);
    }
    return task;
  }

  /** Stops every task, which frees its lease for other servers. */
  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all([...this.running.values()].map(task => task.finished));
  }

  private async run(
    name: string,
    work: () => Promise<unknown>,
  ): Promise<Outcome> {
    try {
      await work();
      await this.afterEach();
      this.backoff.succeeded(name);
      return 'done';
    } catch (error) {
      const failure = error as Error;
      this.backoff.failed(name, failure);
      if (!this.stopping.signal.aborted) {
        const needsOperator =
          !(failure instanceof ServiceFailure) || failure.stopsAllCalls;
        this.context.log[needsOperator ? 'error' : 'warn'](
          `Could not ${name}: ${failure.message}`,
        );
      }
      return 'failed';
    }
  }
}
