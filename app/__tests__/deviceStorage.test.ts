import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import {bookmarks} from '../redux/slices/bookmarks';
import {calcRecords} from '../redux/slices/calcRecords';
import {savedRegions} from '../redux/slices/savedRegions';
import {createAppStore} from '../redux/store';
import {Cache, MAX_RECENT_ENTRIES} from '../services/cache';
import {MAX_ENTRY_BYTES} from '../services/deviceStorage';
import {decodeRecords} from '../services/recordFormat';
import {RecordStorage} from '../services/recordStorage';
import {payRecord} from './support/calcFixtures';
import {recordEntry, savedRegion} from './support/contentFixtures';
import {createFakeApi} from './support/fakeApi';
import {
  failOn,
  interfere,
  keysUnder,
  storedItems,
  storeItems,
  wait,
} from './support/storage';

const [FIRST, SECOND, THIRD] = ['A', 'B', 'C'].map(savedRegion);
const {put, remove} = savedRegions.actions;
const report = (code: string | number) => ({
  key: `market/${code}`,
  kept: 'recent' as const,
});

async function start() {
  const app = createAppStore(createFakeApi());
  await jest.advanceTimersByTimeAsync(100);
  return {
    ...app,
    regions: () => app.store.getState().savedRegions.items,
    async save(change) {
      app.store.dispatch(change);
      await app.persistor.flush();
      return app.records.settle();
    },
    async view(count: number) {
      for (let code = 0; code < count; code++) {
        await app.cache.write(report(code), code);
      }
    },
    cached: code => app.cache.read(report(code), z.unknown()),
  };
}

describe('records', () => {
  test('a change made during a slow write is stored too', async () => {
    const {save} = await start();
    interfere('setItem', () => wait(1000));
    const first = save(put(FIRST));
    await jest.advanceTimersByTimeAsync(500);
    const second = save(put(SECOND));
    await jest.advanceTimersByTimeAsync(5000);
    expect([await first, await second]).toEqual([true, true]);
    expect(await storedItems('savedRegions')).toEqual([FIRST, SECOND]);
  });

  test('a start with nothing changed writes nothing', async () => {
    await storeItems('savedRegions', [FIRST]);
    await start();
    const written = [];
    interfere('setItem', key => written.push(key));
    await start();
    expect(written).toEqual([]);
  });

  test('one unreadable slice does not fail a save to another', async () => {
    failOn('getItem', key => key === 'records:install');
    const {save} = await start();
    expect(await save(put(FIRST))).toBe(true);
  });

  test('saves and deletions carry over several starts with an unreadable entry', async () => {
    await storeItems('savedRegions', [SECOND]);
    const mend = failOn('getItem', key => key === 'records:savedRegions');
    const first = await start();
    await first.save(put(FIRST));
    await first.save(put(THIRD));
    const second = await start();
    expect(second.regions()).toEqual([FIRST, THIRD]);
    await second.save(remove(THIRD.id));
    mend();
    expect((await start()).regions()).toEqual([FIRST, SECOND]);
  });

  test("a later release's entry is left as it is", async () => {
    await storeItems('savedRegions', [{shape: 'new'}], 99);
    const {save, records} = await start();
    expect(records.openedWhole).toBe(false);
    expect(await save(put(FIRST))).toBe(true);
    expect(await storedItems('savedRegions')).toEqual([{shape: 'new'}]);
  });

  test('a damaged entry that cannot be copied aside is not written over', async () => {
    await storeItems('savedRegions', [FIRST, null]);
    failOn('setItem', key => key.startsWith('damaged:'));
    await (await start()).save(put(SECOND));
    expect(await storedItems('savedRegions')).toEqual([FIRST, null]);
  });

  test('2,000 calculations fit, and a list past the limit is refused whole', async () => {
    const id = (index: number) => String(index).padStart(36, '0');
    await storeItems(
      'calcRecords',
      Array.from({length: 1999}, (_, index) => payRecord({id: id(index)})),
    );
    const {save, records} = await start();
    expect(await save(calcRecords.actions.put(payRecord()))).toBe(true);
    const huge = payRecord({
      id: 'huge',
      label: '가'.repeat(MAX_ENTRY_BYTES / 3),
    });
    expect(await save(calcRecords.actions.put(huge))).toBe(false);
    expect(records.overLimit).toBe(true);
    expect(await storedItems('calcRecords')).toHaveLength(2000);
    expect(await save(calcRecords.actions.remove('huge'))).toBe(true);
  });
});

describe('formats', () => {
  const renamed = {
    version: 3,
    schema: z.object({items: z.array(z.object({name: z.string()}))}),
    migrations: {
      2: state => ({
        ...state,
        items: state.items.map(({label}) => ({title: label})),
      }),
      3: state => ({
        ...state,
        items: state.items.map(({title}) => ({name: title})),
      }),
    },
  };

  test.each([
    [1, {label: 'A'}],
    [2, {title: 'A'}],
    [3, {name: 'A'}],
  ])(
    'version %i takes the steps that it lacks, in order',
    async (version, item) => {
      const text = JSON.stringify(recordEntry([item], version));
      expect(await decodeRecords(text, renamed)).toEqual({
        state: {items: [{name: 'A'}]},
        damaged: false,
      });
    },
  );

  test('a step that throws leaves the entry for a mended release', async () => {
    await storeItems('list', [null]);
    const records = new RecordStorage(new Cache(() => null));
    const engine = records.engineFor(renamed);
    expect(await engine.getItem('records:list')).toBeUndefined();
    await engine.setItem('records:list', recordEntry([], 3));
    expect(await storedItems('list')).toEqual([null]);
    expect(records.openedWhole).toBe(false);
  });

  test("a field that was added later takes its schema's default", async () => {
    const {id, createdAt} = FIRST;
    const old = {id, createdAt, targetType: 'qa', targetId: 'x', title: 'X'};
    const {state} = await decodeRecords(
      JSON.stringify(recordEntry([old])),
      bookmarks.format,
    );
    expect(state).toEqual({items: [{...old, gone: false}]});
  });

  test('a list in place of another kind of field is dropped', async () => {
    const schema = z.object({items: z.string()});
    const text = JSON.stringify(recordEntry([1]));
    const {state, damaged} = await decodeRecords(text, {version: 1, schema});
    expect(damaged).toBe(true);
    expect(state).not.toHaveProperty('items');
  });
});

describe('the cache', () => {
  async function withSavedReport() {
    const app = await start();
    await app.save(put(FIRST));
    await app.cache.write(report(FIRST.dongCode), 'saved');
    return app;
  }

  test("keeps the latest reports, and a saved region's whatever its age", async () => {
    const {view, cached} = await withSavedReport();
    await view(MAX_RECENT_ENTRIES + 10);
    expect(await keysUnder('cache:recent:')).toHaveLength(
      MAX_RECENT_ENTRIES + 1,
    );
    expect([await cached(9), await cached(10)]).toEqual([null, 10]);
    expect(await cached(FIRST.dongCode)).toBe('saved');
  });

  test("keeps a deleted region's report long enough for Undo", async () => {
    const {view, cached, save, cache} = await withSavedReport();
    await view(MAX_RECENT_ENTRIES);
    await save(remove(FIRST.id));
    await cache.write(report('another'), 1);
    expect(await cached(FIRST.dongCode)).toBe('saved');
  });

  test('evicts nothing while the saved regions are unknown', async () => {
    await withSavedReport();
    failOn('getItem', key => key === 'records:savedRegions');
    const {view, cached} = await start();
    await view(MAX_RECENT_ENTRIES + 10);
    expect(await cached(FIRST.dongCode)).toBe('saved');
  });

  test('gives way to a record on a full store', async () => {
    const {view, cached, save} = await withSavedReport();
    await view(5);
    failOn(
      'setItem',
      async key =>
        key === 'cache:order' || (await keysUnder('cache:recent:')).length > 1,
    );
    expect(await save(put(SECOND))).toBe(true);
    expect(await cached(FIRST.dongCode)).toBe('saved');
  });

  test('stays bounded when its order is corrupt', async () => {
    const {view, cache} = await start();
    await view(MAX_RECENT_ENTRIES);
    await AsyncStorage.setItem('cache:order', '{');
    await cache.write(report('another'), 1);
    expect(await keysUnder('cache:recent:')).toHaveLength(MAX_RECENT_ENTRIES);
  });
});
