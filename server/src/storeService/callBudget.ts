import {koreanDate} from '@sba/core';
import type {Context} from '../context';
import {quotaSpent, ServiceFailure} from './failure';
import type {Priority} from './pacer';

/** The day's calls to the service, counted across every server and command. */
export class CallBudget {
  constructor(private readonly context: Context) {}

  /** Counts one call, or throws if there is none left. */
  async take(priority: Priority): Promise<void> {
    const {db} = this.context;
    const day = this.today();
    await db
      .insertInto('serviceDay')
      .values({day, calls: 0, quotaSpent: 0})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const taken = await db
      .updateTable('serviceDay')
      .set(eb => ({calls: eb('calls', '+', 1)}))
      .where('day', '=', day)
      .where('quotaSpent', '=', 0)
      .where('calls', '<', this.limit(priority))
      .executeTakeFirst();
    if (!taken.numUpdatedRows) {
      await this.ensureRoom(Infinity, priority);
    }
  }

  /** Throws unless that many calls are left, so that none is spent in vain. */
  async ensureRoom(calls: number, priority: Priority): Promise<void> {
    const today = await this.context.db
      .selectFrom('serviceDay')
      .selectAll()
      .where('day', '=', this.today())
      .executeTakeFirst();
    if (today?.quotaSpent) {
      throw quotaSpent();
    }
    const limit = this.limit(priority);
    if ((today?.calls ?? 0) + calls > limit) {
      const share = priority === 'user' ? '' : ' for background work';
      throw new ServiceFailure(
        'spent',
        `today's budget of ${limit} calls${share} is spent. Calls resume at midnight, Korean time; raise STORE_API_DAILY_CALLS if your key allows more`,
      );
    }
  }

  /** Stops all calls for the day, as the service has asked. */
  async markQuotaSpent(): Promise<void> {
    await this.context.db
      .updateTable('serviceDay')
      .set({quotaSpent: 1})
      .where('day', '=', this.today())
      .execute();
  }

  private limit(priority: Priority): number {
    const calls = this.context.settings.STORE_API_DAILY_CALLS;
    return priority === 'user' ? calls : Math.floor((calls * 4) / 5);
  }

  private today(): string {
    return koreanDate(this.context.now());
  }
}
