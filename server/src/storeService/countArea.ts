import type {BuildProgress} from '@sba/core';
import {levelOf} from '../market/regionCodes';
import {
  MAX_DONG_STORES,
  StoreCounter,
  type DongCount,
} from '../market/storeCounter';
import {PAGE_ROWS, type StoreService} from './client';
import {ServiceFailure} from './failure';
import {inParallel} from './inParallel';
import type {Job} from './pacer';
import type {StorePage} from './rows';

/** Every store of a dong or district, counted. No dongs means no stores. */
export interface AreaCount {
  dataMonth: string;
  dongs: DongCount[];
}

export interface CountJob extends Job {
  /** Kept up to date as pages arrive. */
  progress: BuildProgress;
}

const PASSES = {user: 3, background: 2};

/** The pages of one pass do not add up; the data may have moved meanwhile. */
class Mismatch extends ServiceFailure {
  constructor(detail: string) {
    super('unusable', `the store service's pages do not add up: ${detail}`);
  }
}

async function countOnce(
  service: StoreService,
  code: string,
  job: CountJob,
): Promise<AreaCount> {
  const first = await service.storePage(code, 1, job);
  const {dataMonth, totalCount} = first;
  if (levelOf(code) === 3 && totalCount > MAX_DONG_STORES) {
    throw new ServiceFailure(
      'unusable',
      `the store service reports ${totalCount} stores, over the limit of ${MAX_DONG_STORES} for a dong`,
    );
  }
  const pagesTotal = Math.ceil(totalCount / PAGE_ROWS);
  const progress = Object.assign(job.progress, {pagesDone: 0, pagesTotal});
  const counter = new StoreCounter();
  const count = (page: StorePage): void => {
    if (page.totalCount !== totalCount || page.dataMonth !== dataMonth) {
      throw new Mismatch('the total or the data month changed between pages');
    }
    for (const row of page.rows) {
      if (row.dongCode && !row.dongCode.startsWith(code)) {
        throw new Mismatch('they hold stores of another area');
      }
      try {
        counter.add(row);
      } catch (tooMany) {
        throw new ServiceFailure('unusable', (tooMany as Error).message);
      }
    }
    progress.pagesDone += 1;
  };

  count(first);
  if (pagesTotal > 1) {
    await service.budget.ensureRoom(pagesTotal - 1, job.priority);
    await inParallel(
      Array.from({length: pagesTotal - 1}, (_, index) => index + 2),
      job,
      async (page, pageJob) =>
        count(await service.storePage(code, page, pageJob)),
    );
  }
  if (counter.total !== totalCount) {
    throw new Mismatch(`${counter.total} distinct stores of ${totalCount}`);
  }
  return {dataMonth, dongs: counter.dongs()};
}

/** Counts an area whole, from one data month, or throws. */
export async function countArea(
  service: StoreService,
  code: string,
  job: CountJob,
): Promise<AreaCount> {
  for (let pass = 1; ; pass++) {
    try {
      return await countOnce(service, code, job);
    } catch (error) {
      if (!(error instanceof Mismatch) || pass === PASSES[job.priority]) {
        throw error;
      }
    }
  }
}
