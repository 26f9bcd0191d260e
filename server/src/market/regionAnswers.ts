import {comparePlaceNames, type Region} from '@sba/core';
import {prepareAnswer, type Answer} from '../http/answer';
import {sourceIsAway, type Market} from './market';
import {COUNTRY, levelOf} from './regionCodes';
import {LIST_LIFE_MS} from './regionLists';
import {RegionSearch} from './regionSearch';
import {isRetired, readListedAt, readRegions} from './regionStore';
import type {Task} from './tasks';
import {REGIONS_TOPIC} from './topics';

const LIST_CHECK_MS = 60 * 60 * 1000;

/** Region lists and dong search. */
export class RegionAnswers {
  private index?: {revision: number; search: RegionSearch};
  private everyListCheckedAt = -Infinity;

  constructor(private readonly market: Market) {}

  /** A list that is due is renewed first; if that fails, the held one serves. */
  async list(parentCode: string): Promise<Answer> {
    const {answers, context, renewals} = this.market;
    const slot = answers.slot(REGIONS_TOPIC, parentCode);
    if (slot.answer) {
      return slot.answer;
    }
    if (
      levelOf(parentCode) === 3 ||
      (await isRetired(context.db, parentCode)) ||
      (await renewals?.lists.ruleOut(parentCode))
    ) {
      return prepareAnswer([]);
    }
    if (!renewals) {
      return slot.fill(await this.read(parentCode));
    }
    const listedAt = await readListedAt(context.db, parentCode);
    const goodUntil = (listedAt ?? 0) + LIST_LIFE_MS;
    if (context.now() < goodUntil) {
      return slot.fill(await this.read(parentCode), goodUntil);
    }
    const listing = renewals.regionList(parentCode);
    const outcome = await (listedAt === undefined
      ? listing.wait()
      : listing.waitBriefly());
    const regions = await this.read(parentCode);
    if (regions.length === 0 && outcome !== 'done') {
      throw sourceIsAway();
    }
    return prepareAnswer(regions);
  }

  async search(query: string): Promise<Answer> {
    const listing = this.listEveryDong();
    let index = await this.currentIndex();
    let found = index.find(query);
    if (
      listing &&
      (!index.isComplete ||
        (await readListedAt(this.market.context.db, COUNTRY)) === undefined)
    ) {
      const outcome = await (found.length > 0
        ? listing.waitBriefly()
        : listing.wait());
      index = await this.currentIndex();
      found = index.find(query);
      // "No such dong" would be untrue while some lists are missing.
      if (found.length === 0 && outcome !== 'done' && !index.isComplete) {
        throw sourceIsAway();
      }
    }
    return prepareAnswer(found);
  }

  private listEveryDong(): Task | undefined {
    const {context, renewals} = this.market;
    if (!renewals || context.now() < this.everyListCheckedAt + LIST_CHECK_MS) {
      return undefined;
    }
    const listing = renewals.everyRegionList();
    void listing.finished.then(outcome => {
      if (outcome === 'done') {
        this.everyListCheckedAt = context.now();
      }
    });
    return listing;
  }

  private async currentIndex(): Promise<RegionSearch> {
    const revision = this.market.answers.revisionOf(REGIONS_TOPIC);
    if (this.index?.revision !== revision) {
      this.index = {revision, search: new RegionSearch(await this.read())};
    }
    return this.index.search;
  }

  private async read(parentCode?: string): Promise<Region[]> {
    const {db, sample} = await this.market.data();
    const regions = await readRegions(db, parentCode);
    return regions
      .map(region => (sample ? {...region, sample} : region))
      .sort((a, b) => comparePlaceNames(a.name, b.name));
  }
}
