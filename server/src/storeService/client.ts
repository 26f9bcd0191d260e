import {unescape} from 'node:querystring';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Region} from '@sba/core';
import type {Context} from '../context';
import {levelOf} from '../market/regionCodes';
import {Backoff} from './backoff';
import {CallBudget} from './callBudget';
import {download} from './download';
import {openEnvelope, type Envelope} from './envelope';
import {ServiceFailure, type FailureKind} from './failure';
import {Pacer, type Job} from './pacer';
import {
  LEVEL_NAMES,
  readRegionList,
  readStorePage,
  type StorePage,
} from './rows';
import {timings} from './timings';

export const PAGE_ROWS = 1000;

const RETRIES: Partial<Record<FailureKind, number>> = {
  passing: 3,
  throttled: 8,
};
const LONGEST_PAUSE_MS = 30_000;
const EVERY_CALL = 'every call';

/** The public store service: paced, retried and held to the day's budget. */
export class StoreService {
  readonly budget: CallBudget;
  private readonly pacer = new Pacer();
  private readonly refusals: Backoff;

  constructor(private readonly context: Context) {
    this.budget = new CallBudget(context);
    this.refusals = new Backoff(() => context.now());
  }

  /** One page, counted from 1, of the stores in a dong or district. */
  storePage(code: string, page: number, job: Job): Promise<StorePage> {
    const url = this.urlOf('storeListInDong', {
      divId: LEVEL_NAMES[levelOf(code) === 3 ? 3 : 2].code,
      key: code,
      pageNo: String(page),
      numOfRows: String(PAGE_ROWS),
    });
    return this.call(url, job, envelope => readStorePage(code, envelope));
  }

  /** The parts of the country, of a province or of a district. */
  regionList(parentCode: string, job: Job): Promise<Region[]> {
    const parentLevel = levelOf(parentCode);
    const level = !parentLevel ? 1 : parentLevel === 1 ? 2 : 3;
    const url = this.urlOf('baroApi', {
      resId: 'dong',
      catId: LEVEL_NAMES[level].list,
      ...(parentLevel && {[LEVEL_NAMES[parentLevel].code]: parentCode}),
    });
    return this.call(url, job, envelope =>
      readRegionList(parentCode, level, envelope),
    );
  }

  private urlOf(operation: string, query: Record<string, string>): string {
    const {STORE_API_URL, STORE_API_KEY = ''} = this.context.settings;
    // The portal shows a key both plain and percent-encoded. A plain key is
    // base64 or hex and holds no %, so decoding either gives the plain one.
    const serviceKey = unescape(STORE_API_KEY);
    const search = new URLSearchParams({serviceKey, ...query, type: 'json'});
    return `${STORE_API_URL.replace(/\/+$/, '')}/${operation}?${search}`;
  }

  private async call<T>(
    url: string,
    job: Job,
    read: (envelope: Envelope) => T,
  ): Promise<T> {
    const failures: FailureKind[] = [];
    for (;;) {
      try {
        return read(await this.attempt(url, job));
      } catch (error) {
        if (!(error instanceof ServiceFailure)) {
          throw error;
        }
        const retries = failures.filter(kind => kind === error.kind).length;
        if (retries >= (RETRIES[error.kind] ?? 0)) {
          throw error;
        }
        failures.push(error.kind);
        this.context.log.info(`Retrying a call: ${error.message}`);
        if (error.kind === 'passing') {
          await sleep(timings.retry * 2 ** retries, null, {signal: job.signal});
        }
      }
    }
  }

  private async attempt(url: string, job: Job): Promise<Envelope> {
    const refusal = this.refusals.resting(EVERY_CALL);
    if (refusal) {
      throw refusal;
    }
    const calledAt = await this.pacer.turn(job);
    await this.budget.take(job.priority);
    const {status, text, retryAfterMs} = await download(url, job.signal);
    try {
      const envelope = openEnvelope(status, text);
      this.refusals.succeeded(EVERY_CALL);
      return envelope;
    } catch (error) {
      const failure = error as ServiceFailure;
      if (failure.kind === 'throttled') {
        const pause = Math.max(retryAfterMs, timings.throttle);
        this.pacer.slowDown(calledAt, Math.min(pause, LONGEST_PAUSE_MS));
      } else if (failure.kind === 'spent') {
        await this.budget.markQuotaSpent();
      } else if (failure.kind === 'refused') {
        this.refusals.failed(EVERY_CALL, failure);
      }
      throw failure;
    }
  }
}
