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
      // Zero would be shown for 30 days, so the service must say it twice.
      count = await countArea(this.service, code, job);
    }
    if (count.dongs.length > 0) {
      await this.store(code, count, []);
    } else {
      await this.ensureNoStoresHeld([code]);
      await this.store(code, count, [code]);
    }
  }

  private async buildDistrict(code: string, job: CountJob): Promise<void> {
    const {db, log} = this.context;
    if (!(await this.lists.renewDownTo(code, job))) {
      return;
    }
    const count = await countArea(this.service, code, job);
    const counted = new Set(count.dongs.map(dong => dong.regions[2].code));
    const listed = async (): Promise<string[]> =>
      (await readRegions(db, code)).map(dong => dong.code);
    if (counted.has('')) {
      // Some rows name no dong, so only asking for each dong counts them right.
      for (const dong of await listed()) {
        await this.buildDong(dong, job);
      }
      return this.store(code, {...count, dongs: []}, []);
    }
    if ((await listed()).some(dong => !counted.has(dong))) {
      await this.lists.renew(code, job);
    }
    const uncounted = (await listed()).filter(dong => !counted.has(dong));
    if (counted.size === 0) {
      // Every real district has stores, so this is no proof of empty dongs.
      await this.ensureNoStoresHeld(uncounted);
      log.warn(`Storing nothing: the store service lists no stores in ${code}`);
      return this.store(code, count, []);
    }
    await this.store(code, count, uncounted);
  }

  private async relistDongs(district: string, job: CountJob): Promise<void> {
    await this.lists.renewDownTo(parentOf(district), job);
    if (await isInUse(this.context.db, district)) {
      await this.lists.renew(district, job);
    }
  }

  private async ensureNoStoresHeld(dongCodes: string[]): Promise<void> {
    const held = await heldSnapshots(this.context.db, dongCodes);
    if ([...held.values()].some(snapshot => snapshot.totalStores > 0)) {
      throw new ServiceFailure(
        'unusable',
        'the store service lists no stores where there were some',
      );
    }
  }

  private async store(
    code: string,
    {dataMonth, dongs}: AreaCount,
    emptyDongs: string[],
  ): Promise<void> {
    const {db, now, log} = this.context;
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
