import {timings} from './timings';

/** Whether a user is waiting for a call. */
export type Priority = 'user' | 'background';

export interface Job {
  priority: Priority;
  signal: AbortSignal;
}

// Calls a second. The service's guide allows 30; some keys get 4 or 5.
const TOP_RATE = 25;
const LOWEST_RATE = 1;
const RATE_DOUBLES_MS = 120_000;

/** Spaces calls evenly, users' first, at the rate that the service bears. */
export class Pacer {
  private readonly waiting = {
    user: new Set<() => void>(),
    background: new Set<() => void>(),
  };
  private recentCalls: number[] = [];
  private nextCallAt = 0;
  private slowed = {at: -Infinity, rate: TOP_RATE};
  private timer?: NodeJS.Timeout;

  /** Resolves when the job may call, with that moment. */
  turn({priority, signal}: Job): Promise<number> {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const queue = this.waiting[priority];
      const giveUp = (): void => {
        queue.delete(go);
        this.advance();
        reject(signal.reason);
      };
      const go = (): void => {
        queue.delete(go);
        signal.removeEventListener('abort', giveUp);
        resolve(performance.now());
      };
      signal.addEventListener('abort', giveUp, {once: true});
      queue.add(go);
      this.advance();
    });
  }

  /** Takes note that the call made at that moment was one too many. */
  slowDown(calledAt: number, pauseMs: number): void {
    // Calls that were already under way say nothing about the new rate.
    if (calledAt < this.slowed.at) {
      return;
    }
    const accepted = this.recentCalls.filter(
      at => at < calledAt && at > calledAt - 1000,
    ).length;
    const now = performance.now();
    const before = this.rateAt(now);
    const rate = Math.max(
      Math.min(accepted * 0.9, before * 0.75),
      before / 6,
      LOWEST_RATE,
    );
    this.slowed = {at: now, rate};
    this.nextCallAt = now + pauseMs;
  }

  private rateAt(now: number): number {
    const recovery = 2 ** ((now - this.slowed.at) / RATE_DOUBLES_MS);
    return Math.min(TOP_RATE, this.slowed.rate * recovery);
  }

  private advance(): void {
    clearTimeout(this.timer);
    const [next] = [...this.waiting.user, ...this.waiting.background];
    if (!next) {
      return;
    }
    const now = performance.now();
    if (now < this.nextCallAt) {
      this.timer = setTimeout(() => this.advance(), this.nextCallAt - now);
      return;
    }
    this.nextCallAt = now + 1000 / this.rateAt(now);
    next();
    this.recentCalls = this.recentCalls.filter(at => at > now - timings.call);
    this.recentCalls.push(performance.now());
    this.advance();
  }
}
