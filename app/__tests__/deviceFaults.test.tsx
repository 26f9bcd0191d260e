import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {content, recordEntry, savedRegion} from './support/contentFixtures';
import {launch, pass, relaunch, tap} from './support/launch';
import {FIRST, marketApi, openReport} from './support/marketFixtures';
import {
  failOn,
  interfere,
  keysUnder,
  storedItems,
  storeItems,
  wait,
} from './support/storage';

const NOT_OPENED = /Some saved items couldn't be opened/;
const REGIONS = [savedRegion('Riverside', 1), savedRegion('Hillside', 2)];
const REGIONS_KEY = 'records:savedRegions';
const MALFORMED = [
  ['HTML', '<html>Sign in to Wi-Fi</html>'],
  ['the wrong shape', [{id: 1}]],
  ['null', null],
];
const SCREENS = [
  ['Tips', 'Hiring'],
  ['Q&A', 'When is VAT due?'],
];

const expectShown = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

/** Saves a region and fills every kind of cache, by using the app. */
async function useOnce() {
  const api = marketApi(content());
  await launch({api});
  await openReport();
  await tap('Save region');
  await tap('Tips');
  await tap('Q&A');
  return api;
}

async function openSavedReport() {
  await tap('Saved');
  await tap(new RegExp(FIRST.label));
}

test.each(['{"cut off', '{"other":"shape"}'])(
  'a cache of %s loses no record, and is fetched again',
  async text => {
    const api = await useOnce();
    for (const key of await keysUnder('cache:')) {
      await AsyncStorage.setItem(key, text);
    }
    api.network.down = true;
    await relaunch({api});
    await tap('Tips');
    expectShown('Connect to load content');
    await openSavedReport();
    expectShown("Couldn't load data");
    api.network.down = false;
    await tap('Retry');
    expect(screen.getByTestId('total-stores')).toHaveTextContent(/200/);
  },
);

test.each(MALFORMED)(
  'an answer that is %s replaces no copy and no bookmark',
  async (_, answer) => {
    const api = await useOnce();
    await tap(/When is VAT due/);
    await tap('Add bookmark');
    const bookmarks = await storedItems('bookmarks');
    for (const method of Object.keys(api).filter(name =>
      name.startsWith('get'),
    )) {
      api[method].mockResolvedValue(answer);
    }
    await relaunch({api});
    for (const [tab, text] of SCREENS) {
      await tap(tab);
      expectShown(text);
    }
    await openSavedReport();
    expectShown(/^Offline – data from/);
    expect(await storedItems('bookmarks')).toEqual(bookmarks);

    await pass();
    await AsyncStorage.removeMany(await keysUnder('cache:'));
    await relaunch({api});
    for (const [tab] of SCREENS) {
      await tap(tab);
      expectShown('Connect to load content');
    }
    await openSavedReport();
    expectShown("Couldn't load data");
  },
);

test.each([
  ['corrupt', '{"items":[{"id":', 'Nothing saved yet'],
  [
    'partly damaged',
    JSON.stringify(recordEntry([null, REGIONS[0], {id: 7}])),
    'Riverside',
  ],
])(
  'a %s record entry is copied aside whole, and Saved says so',
  async (_, text, shown) => {
    await AsyncStorage.setItem(REGIONS_KEY, text);
    await launch();
    await tap('Saved');
    expectShown(NOT_OPENED, shown);
    const [copy] = await keysUnder(`damaged:${REGIONS_KEY}:`);
    expect(await AsyncStorage.getItem(copy)).toBe(text);
  },
);

test('a record whose date is nonsense is still listed', async () => {
  await storeItems('savedRegions', [{...REGIONS[0], createdAt: 'soon'}]);
  await launch();
  await tap('Saved');
  expectShown('Riverside');
});

test('after a failed read, old records and those saved meanwhile all come back', async () => {
  await storeItems('savedRegions', REGIONS);
  const mend = failOn('getItem');
  await launch({api: marketApi()});
  await openReport();
  await tap('Save region');
  await tap('Saved');
  expectShown(NOT_OPENED, FIRST.label);
  mend();
  expect(await storedItems('savedRegions')).toEqual(REGIONS);

  await relaunch();
  await tap('Saved');
  expectShown(FIRST.label, 'Riverside', 'Hillside');
  expect(screen.queryByText(NOT_OPENED)).toBeNull();
  expect(await storedItems('savedRegions')).toHaveLength(3);
  expect(await keysUnder(`${REGIONS_KEY}:`)).toEqual([]);
});

test('a read of 20 s is waited for behind a spinner', async () => {
  await storeItems('savedRegions', REGIONS);
  const mend = interfere('getItem', key => key === REGIONS_KEY && wait(20_000));
  await launch();
  await pass(19_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pass(1500);
  await tap('Saved');
  expectShown('Riverside', 'Hillside');
  mend();
  expect(await storedItems('savedRegions')).toEqual(REGIONS);
});

test('on a full store the app works, a failed save says so, and Retry stores it', async () => {
  await storeItems('savedRegions', REGIONS);
  const mend = failOn('setItem');
  await launch({api: marketApi(content())});
  await tap('Tips');
  await tap(/Hiring/);
  await tap('Add bookmark');
  expectShown(/Couldn't save on this phone/);
  expect(screen.queryByText('Bookmarked in Saved')).toBeNull();
  mend();
  await tap('Retry');
  expect(await storedItems('bookmarks')).toMatchObject([{title: 'Hiring'}]);
  expect(await storedItems('savedRegions')).toEqual(REGIONS);
});
