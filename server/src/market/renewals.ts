import type {Context} from '../context';
import type {CountJob} from '../storeService/countArea';
import {DAY_MS} from '../storeService/timings';
import {Builder} from './builder';
import {readFinishedAt} from './buildLease';
import {readDistrictHolding} from './districtStore';
import {COUNTRY} from './regionCodes';
import type {RegionLists} from './regionLists';
import {heldSnapshots} from './snapshotStore';
import {Tasks, type Task} from './tasks';

export const SNAPSHOT_LIFE_MS = 30 * DAY_MS;

/** What a server with a key fetches from the service, and when. */
export class Renewals {
  readonly lists: RegionLists;
  private readonly builder: Builder;
  private readonly tasks: Tasks;
  private districtQueue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Context,
    afterChange: () => Promise<void>,
  ) {
    this.builder = new Builder(context);
    this.lists = this.builder.lists;
    this.tasks = new Tasks(context, afterChange);
  }

  isOld(fetchedAt: number): boolean {
    return fetchedAt + SNAPSHOT_LIFE_MS <= this.context.now();
  }

  dong(code: string): Task {
    return this.tasks.start(`build dong ${code}`, 'user', async job => {
      await this.builder.build(code, job, async () => {
        const held = await heldSnapshots(this.context.db, [code]);
        return this.isOld(held.get(code)?.fetchedAt ?? 0);
      });
    });
  }

  /** Completes or renews a district if it needs it, one district at a time. */
  district(code: string): Task {
    const name = `build district ${code}`;
    return this.tasks.start(name, 'background', async job => {
      const isNeeded = (): Promise<boolean> => this.districtIsNeeded(code);
      if ((await this.lists.renewDownTo(code, job)) && (await isNeeded())) {
        await this.inTurn(() => this.builder.build(code, job, isNeeded));
      }
    });
  }

  regionList(parentCode: string): Task {
    const name = `list the regions of ${parentCode || 'the country'}`;
    return this.tasks.start(name, 'user', job =>
      this.lists.renewDownTo(parentCode, job),
    );
  }

  /** A search needs the dongs of every district. */
  everyRegionList(): Task {
    return this.tasks.start('list every dong', 'background', job =>
      this.listEveryDong(job),
    );
  }

  stop(): Promise<void> {
    return this.tasks.stop();
  }

  private async listEveryDong(job: CountJob): Promise<void> {
    const districts = await this.lists.districtsIn(COUNTRY, job);
    await this.lists.renewEach(districts, job);
  }

  private async districtIsNeeded(code: string): Promise<boolean> {
    const {db, now} = this.context;
    const {dongs, held, current} = await readDistrictHolding(db, code);
    const times = held.map(snapshot => snapshot.fetchedAt);
    if (current.length === dongs.length && !this.isOld(Math.min(...times))) {
      return false;
    }
    // A fetch that could not make it whole would do no better straight away.
    const finishedAt = await readFinishedAt(this.context, code);
    return finishedAt + DAY_MS <= now() || finishedAt < Math.max(...times);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const turn = this.districtQueue.then(work);
    this.districtQueue = turn.catch(() => undefined);
    return turn;
  }
}
