import type {BuildProgress} from '@sba/core';
import type {Context} from '../context';
import type {Db} from '../database/open';
import type {Answer} from '../http/answer';
import type {AnswerCache} from '../http/answerCache';
import {HttpError} from '../http/errors';
import {Renewals} from './renewals';
import {openSample} from './sample';

/** The answer, or how far the work on it has come. */
export type AnswerOrProgress = Answer | BuildProgress;

export const sourceIsAway = (): HttpError =>
  new HttpError(503, 'The store data cannot be loaded right now.');

/** What the market's routes answer from. */
export class Market {
  /** Missing without a key: stored data is then served as it is. */
  readonly renewals?: Renewals;
  private sample?: Promise<Db>;

  constructor(
    readonly context: Context,
    readonly answers: AnswerCache,
  ) {
    if (context.settings.STORE_API_KEY) {
      this.renewals = new Renewals(context, () => answers.catchUp());
    }
  }

  /** The real data, or the sample while there is neither any nor a key. */
  async data(): Promise<{db: Db; sample: boolean}> {
    const {db, now} = this.context;
    const firstSnapshot = db.selectFrom('snapshot').select('dongCode').limit(1);
    if (this.renewals || (await firstSnapshot.executeTakeFirst())) {
      return {db, sample: false};
    }
    this.sample ??= openSample(now());
    return {db: await this.sample, sample: true};
  }

  async close(): Promise<void> {
    await this.renewals?.stop();
  }
}
