import type {Context} from '../context';
import {StoreService} from '../storeService/client';
import {
  countArea,
  type AreaCount,
  type CountJob,
} from '../storeService/countArea';
import {ServiceFailure} from '../storeService/failure';
import {withBuildLease} from './buildLease';
import {levelOf, parentOf} from './regionCodes';
import {RegionLists} from './regionLists';
import {isInUse, readRegions} from './regionStore';
import {
  confirmNewer,
  heldSnapshots,
  storeCounts,
  storeEmpty,
} from './snapshotStore';

/** Builds the snapshots of a dong or district from the service. */
export class Builder {
  readonly lists: RegionLists;
  private readonly service: StoreService;

  constructor(private readonly context: Context) {
    this.service = new StoreService(context);
    this.lists = new RegionLists(context, this.service);
  }

  /**
   * Stores nothing for a code that turns out to be no region. `isNeeded` is
   * asked once the lease is held, as another server may just have built it.
   */
  build(
    code: string,
    job: CountJob,
    isNeeded: () => Promise<boolean>,
  ): Promise<void> {
    return withBuildLease(this.context, code, job, async () => {
      if (await isNeeded()) {
        await (levelOf(code) === 3
          ? this.buildDong(code, job)
          : this.buildDistrict(code, job));
      }
    });
  }

  private async buildDong(code: string, job: CountJob): Promise<void> {
    let count = await countArea(this.service, code, job);
    if (count.dongs.length === 0) {
      // A retired or made-up code is answered just like an empty dong.
      await this.relistDongs(parentOf(code), job);
      if (!(await isInUse(this.context.db, code))) {
        return;
      }
      count = await countArea(this.service, code, job);
    }
    await this.store(code, count, count.dongs.length === 0 ? [code] : []);
  }

  private async buildDistrict(code: string, job: CountJob): Promise<void> {
    if (!(await this.lists.renewDownTo(code, job))) {
      return;
    }
    let count = await countArea(this.service, code, job);
    if (count.dongs.length === 0) {
      count = await countArea(this.service, code, job);
    }
    const counted = new Set(count.dongs.map(dong => dong.regions[2].code));
    const uncounted = async (): Promise<string[]> =>
      (await readRegions(this.context.db, code))
        .map(dong => dong.code)
        .filter(dong => !counted.has(dong));
    if (counted.has('')) {
      // Some rows name no dong, so only asking for each dong counts them right.
      for (const dong of await readRegions(this.context.db, code)) {
        await this.buildDong(dong.code, job);
      }
      await this.store(code, {...count, dongs: []}, []);
      return;
    }
    if ((await uncounted()).length > 0) {
      await this.lists.renew(code, job);
    }
    await this.store(code, count, await uncounted());
  }

  private async relistDongs(district: string, job: CountJob): Promise<void> {
    await this.lists.renewDownTo(parentOf(district), job);
    if (await isInUse(this.context.db, district)) {
      await this.lists.renew(district, job);
    }
  }

  private async store(
    code: string,
    {dataMonth, dongs}: AreaCount,
    emptyDongs: string[],
  ): Promise<void> {
    const {db, now, log} = this.context;
    const held = await heldSnapshots(db, emptyDongs);
    const emptied = emptyDongs.filter(dong => held.get(dong)?.totalStores);
    if (emptied.length > 0) {
      const doubt = `the store service lists no stores in ${emptied.join(', ')}, which had some`;
      if (dongs.length === 0) {
        throw new ServiceFailure('unusable', doubt);
      }
      log.warn(`Keeping what is stored: ${doubt}`);
    }
    const edition = {dataMonth, fetchedAt: now(), source: 'service'} as const;
    await db.transaction().execute(async transaction => {
      await storeCounts(transaction, dongs, edition);
      await confirmNewer(transaction, dongs, edition);
      await storeEmpty(transaction, emptyDongs, edition.fetchedAt);
      await transaction
        .updateTable('build')
        .set({finishedAt: edition.fetchedAt})
        .where('code', '=', code)
        .execute();
    });
    const stores = dongs.reduce((sum, dong) => sum + dong.totalStores, 0);
    log.info({code, dataMonth, stores}, 'Built from the store service');
  }
}
