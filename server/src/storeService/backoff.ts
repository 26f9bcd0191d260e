import {LRUCache} from 'lru-cache';
import {timings} from './timings';

interface Outage {
  since: number;
  restUntil: number;
  failure: Error;
}

const FORGET_AFTER_MS = 60_000;

/**
 * Rests failing work for a quarter of the time that it has been failing. One
 * failure is retried at once, while a long outage costs few calls.
 */
export class Backoff {
  private readonly outages = new LRUCache<string, Outage>({max: 10_000});

  constructor(private readonly now: () => number) {}

  /** The last failure, while the work is resting. */
  resting(key: string): Error | undefined {
    const outage = this.outages.get(key);
    return outage && this.now() < outage.restUntil ? outage.failure : undefined;
  }

  failed(key: string, failure: Error): void {
    const now = this.now();
    const last = this.outages.get(key);
    const since =
      last && now < last.restUntil + FORGET_AFTER_MS ? last.since : now;
    const rest = Math.min((now - since) / 4, timings.longestRest);
    this.outages.set(key, {since, restUntil: now + rest, failure});
  }

  succeeded(key: string): void {
    this.outages.delete(key);
  }
}
