import {LRUCache} from 'lru-cache';
import type {Context} from '../context';
import {readRevisions} from '../database/revisions';
import {prepareAnswer, type Answer} from './answer';

const MAX_BYTES = 128 * 1024 * 1024;
const POLL_MS = 1000;

/** Ready answers, each good until a change is announced under its topic. */
export class AnswerCache {
  private revisions = new Map<string, number>();
  private readonly answers = new LRUCache<string, Answer>({
    maxSize: MAX_BYTES,
    sizeCalculation: answer => answer.plain.length + answer.gzip.length,
  });
  private readonly poll = setInterval(() => {
    // While the database is away, the answers at hand are the best there are.
    this.catchUp().catch(() => undefined);
  }, POLL_MS).unref();

  constructor(private readonly context: Context) {}

  /** Call after a change, so that this server shows it at once. */
  async catchUp(): Promise<void> {
    this.revisions = await readRevisions(this.context.db);
  }

  async get(
    topic: string,
    key: string,
    load: () => Promise<unknown>,
  ): Promise<Answer> {
    const cacheKey = `${topic}/${this.revisions.get(topic) ?? 0}/${key}`;
    let answer = this.answers.get(cacheKey);
    if (!answer) {
      answer = prepareAnswer(await load());
      this.answers.set(cacheKey, answer);
    }
    return answer;
  }

  close(): void {
    clearInterval(this.poll);
  }
}
