import {LRUCache} from 'lru-cache';
import type {Context} from '../context';
import {readRevisions} from '../database/revisions';
import {prepareAnswer, type Answer} from './answer';

const MAX_BYTES = 128 * 1024 * 1024;
const POLL_MS = 1000;
// Roughly what an entry costs besides its bytes.
const ENTRY_BYTES = 1024;

/** The place of one answer, as of the moment it was looked up. */
export interface Slot {
  answer: Answer | undefined;
  /** Prepares and keeps the answer, at most until the given moment. */
  fill(value: unknown, goodUntil?: number): Answer;
}

interface Entry {
  answer: Answer;
  revision: number;
  goodUntil: number;
}

/** Ready answers, each good until a change is announced under its topic. */
export class AnswerCache {
  private revisions = new Map<string, number>();
  private readsStarted = 0;
  private readApplied = 0;
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({answer}) =>
      answer.plain.length + answer.gzip.length + ENTRY_BYTES,
  });
  private readonly poll = setInterval(() => {
    // While the database is away, the answers at hand are the best there are.
    this.catchUp().catch(() => undefined);
  }, POLL_MS).unref();

  constructor(private readonly context: Context) {}

  /** Call after a change, so that this server shows it at once. */
  async catchUp(): Promise<void> {
    const read = ++this.readsStarted;
    const revisions = await readRevisions(this.context.db);
    // A slow read must not undo a later one.
    if (read > this.readApplied) {
      this.readApplied = read;
      this.revisions = revisions;
    }
  }

  revisionOf(topic: string): number {
    return this.revisions.get(topic) ?? 0;
  }

  /** Look up before loading, so that a change made meanwhile voids the answer. */
  slot(topic: string, key: string): Slot {
    const cacheKey = `${topic}/${key}`;
    const revision = this.revisionOf(topic);
    const entry = this.entries.get(cacheKey);
    const isGood =
      entry?.revision === revision && this.context.now() < entry.goodUntil;
    return {
      answer: isGood ? entry.answer : undefined,
      fill: (value, goodUntil = Infinity) => {
        const answer = prepareAnswer(value);
        this.entries.set(cacheKey, {answer, revision, goodUntil});
        return answer;
      },
    };
  }

  async get(
    topic: string,
    key: string,
    load: () => Promise<unknown>,
  ): Promise<Answer> {
    const slot = this.slot(topic, key);
    return slot.answer ?? slot.fill(await load());
  }

  close(): void {
    clearInterval(this.poll);
  }
}
