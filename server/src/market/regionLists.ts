import type {Context} from '../context';
import type {StoreService} from '../storeService/client';
import {ServiceFailure} from '../storeService/failure';
import {inParallel} from '../storeService/inParallel';
import type {Job} from '../storeService/pacer';
import {DAY_MS} from '../storeService/timings';
import {COUNTRY, lineageOf, parentOf} from './regionCodes';
import {
  isInUse,
  readListedAt,
  readRegions,
  storeRegionList,
} from './regionStore';

export const LIST_LIFE_MS = 7 * DAY_MS;

class EmptyList extends ServiceFailure {
  constructor(parentCode: string) {
    super(
      'unusable',
      `the store service lists no regions in ${parentCode || 'the country'}`,
    );
  }
}

/** Keeps the stored regions in step with the service's lists. */
export class RegionLists {
  constructor(
    private readonly context: Context,
    private readonly service: StoreService,
  ) {}

  async isDue(parentCode: string): Promise<boolean> {
    const listedAt = await readListedAt(this.context.db, parentCode);
    return (listedAt ?? 0) + LIST_LIFE_MS <= this.context.now();
  }

  /** Whether a current list lacks the code, which then costs no call. */
  async ruleOut(code: string): Promise<boolean> {
    for (const step of lineageOf(code)) {
      const isCurrent = !(await this.isDue(parentOf(step)));
      if (isCurrent && !(await isInUse(this.context.db, step))) {
        return true;
      }
    }
    return false;
  }

  /**
   * Renews whichever lists are due from the country down to this region's own,
   * and tells whether the region exists.
   */
  async renewDownTo(code: string, job: Job): Promise<boolean> {
    for (const step of [COUNTRY, ...lineageOf(code)]) {
      if (!(await this.exists(step))) {
        return false;
      }
      if (await this.isDue(step)) {
        await this.renew(step, job);
      }
    }
    return this.exists(code);
  }

  /** The districts of a province or of the country, from current lists. */
  async districtsIn(code: string, job: Job): Promise<string[]> {
    const {db} = this.context;
    await this.renewDownTo(code, job);
    if (code === COUNTRY) {
      const provinces = await readRegions(db, COUNTRY);
      await this.renewEach(
        provinces.map(province => province.code),
        job,
      );
    }
    return (await readRegions(db))
      .filter(region => region.level === 2 && region.code.startsWith(code))
      .map(district => district.code)
      .sort();
  }

  /** Renews the lists that are due. An empty one does not hold up the others. */
  async renewEach(parentCodes: string[], job: Job): Promise<void> {
    await inParallel(parentCodes, job, async (parentCode, listJob) => {
      try {
        await this.renewDownTo(parentCode, listJob);
      } catch (error) {
        if (!(error instanceof EmptyList)) {
          throw error;
        }
        this.context.log.warn(`Keeping the stored regions: ${error.message}`);
      }
    });
  }

  /** Asks for a list now, however new the stored one is. */
  async renew(parentCode: string, job: Job): Promise<void> {
    const {db, now} = this.context;
    const parts = await this.service.regionList(parentCode, job);
    if (parts.length > 0) {
      await storeRegionList(db, parentCode, parts, now());
      return;
    }
    // No region is without parts: it has been retired, or this is a fault.
    if (parentCode !== COUNTRY) {
      await this.renew(parentOf(parentCode), job);
    }
    if (await this.exists(parentCode)) {
      throw new EmptyList(parentCode);
    }
  }

  private async exists(code: string): Promise<boolean> {
    return code === COUNTRY || isInUse(this.context.db, code);
  }
}
