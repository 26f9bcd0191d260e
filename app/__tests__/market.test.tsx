import {fireEvent, screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import {httpError} from './support/fakeApi';
import {launch, pass, relaunch, tap} from './support/launch';
import {
  FIRST,
  FIRST_COUNTS,
  marketApi,
  openReport,
  pickPlace,
  SECOND,
  snapshotOf,
} from './support/marketFixtures';

const sees = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();
const lacks = (text: string | RegExp) =>
  expect(screen.queryByText(text)).toBeNull();
const texts = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(node => node.props.children);
const button = (name: string) => screen.getByRole('button', {name});

async function type(field: string, text: string) {
  fireEvent.changeText(screen.getByPlaceholderText(field), text);
  await pass(300);
}

async function launchReport(api = marketApi(), language = 'en') {
  const app = await launch({api, language});
  await openReport();
  return app;
}

const withFirst = (counts, overrides?) =>
  marketApi({snapshots: [snapshotOf(FIRST.dongCode, counts, overrides)]});

async function sharedText() {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await tap('Share');
  return share.mock.lastCall[0].message;
}

describe('Region Picker', () => {
  test('acceptance 2: changing the province clears the levels below and disables Analyze', async () => {
    const {api} = await launch({api: marketApi()});
    expect(api.getRegions.mock.calls).toEqual([[undefined]]);
    expect(button('District: Select')).toBeDisabled();
    await pickPlace();
    expect(button('Analyze')).toBeEnabled();
    await tap('Province: 보기시');
    await tap('견본도', 'menuitem');
    expect(button('District: Select')).toBeEnabled();
    expect(button('Neighbourhood: Select')).toBeDisabled();
    expect(button('Analyze')).toBeDisabled();
  });

  test('a list that fails to load can be retried', async () => {
    const api = marketApi();
    api.network.down = true;
    await launch({api});
    await screen.findByText("Couldn't load data");
    api.network.down = false;
    await tap('Retry');
    expect(button('Province: Select')).toBeEnabled();
  });

  test('a dong found by search is a recent pick after a restart', async () => {
    const {api} = await launch({api: marketApi()});
    await type('Search areas', '없는동');
    sees('No neighbourhood by that name');
    await type('Search areas', '한빛2');
    await tap(/한빛2동/);
    sees(SECOND.label);
    await relaunch({api});
    await tap(/한빛2동/);
    sees('400');
  });
});

describe('Report', () => {
  test('acceptance 3: 200 stores, and a tie for third goes by name', async () => {
    await launchReport();
    sees('200');
    sees('Data from March 2026');
    expect(texts(/^\d\. /)).toEqual(['1. Food', '2. Retail', '3. Other']);
    expect(texts(/%$/).slice(0, 3)).toEqual([
      '90 stores · 45.0%',
      '50 stores · 25.0%',
      '30 stores · 15.0%',
    ]);
    sees('Also tied for third: Services');
    sees('No. 2 by stores among 2 neighbourhoods in 보기시 가람구.');
    sees('30 here, about 2 expected');
    await tap(/^Retail/);
    sees('꽃집');
  });

  test('the Korean headline takes the right particles', async () => {
    await launchReport(marketApi(), 'ko');
    sees('한빛1동은 Food가 전체 점포의 45.0%로 가장 많아요.');
  });

  test('keeps its skeleton and shows the pages done while the server builds', async () => {
    const api = marketApi();
    api.getMarket.mockResolvedValueOnce({pagesDone: 3, pagesTotal: 15});
    await launchReport(api);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    sees('Counting stores: 3 of 15 pages');
    await pass(2000);
    sees('200');
  });

  test('with nothing cached, a failure offers Retry', async () => {
    const api = marketApi();
    api.getMarket.mockRejectedValue(httpError(503));
    await launchReport(api);
    sees("Couldn't load data");
    api.getMarket.mockResolvedValue(api.data.snapshots[0]);
    await tap('Retry');
    sees('200');
  });

  test('after a restart offline, the cached report shows under its banner', async () => {
    const {api} = await launchReport();
    api.network.down = true;
    await relaunch({api});
    await openReport();
    sees('Offline – data from March 2026');
    sees('200');
    api.network.down = false;
    await tap('Retry');
    lacks(/^Offline/);
  });

  test('a retired code keeps its cached report and asks to be picked again', async () => {
    const {api} = await launchReport();
    api.data.snapshots = [];
    await relaunch({api});
    await tap(/한빛1동/);
    sees('200');
    await tap('Pick it again');
    lacks('200');
    sees('Analyze');
  });

  test('a stale report says so, with its date', async () => {
    await launchReport(withFirst(FIRST_COUNTS, {stale: true}));
    sees('This report could not be renewed. Its data is from March 2026.');
  });

  test('no stores hides Rare Types', async () => {
    await launchReport(withFirst({}));
    sees('No registered stores');
    lacks('Find rare types');
  });

  test("another month's district gives no rank and no expected counts", async () => {
    await launchReport(withFirst(FIRST_COUNTS, {dataDate: '2026-06-30'}));
    sees('200');
    lacks(/^No\. |expected/);
  });

  test('the save icon is a toggle', async () => {
    const {store} = await launchReport();
    await tap('Save region');
    expect(store.getState().savedRegions.items).toMatchObject([
      {...FIRST, sidoCode: '90', sigunguCode: '90110'},
    ]);
    await tap('Remove from Saved');
    expect(store.getState().savedRegions.items).toEqual([]);
  });

  test('shared text has the month and the source, and a failure is told', async () => {
    await launchReport();
    expect(await sharedText()).toMatch(
      /1\. Food: 90 stores · 45\.0%.*Source: 소상공인시장진흥공단.*March 2026/s,
    );
    jest.mocked(Share.share).mockRejectedValue(new Error('Not supported'));
    await tap('Share');
    sees('Sharing is not available here.');
  });

  test('sample figures are marked, and never credited to the publisher', async () => {
    await launchReport(withFirst(FIRST_COUNTS, {sample: true}));
    sees('Sample data');
    const text = await sharedText();
    expect(text).toMatch(/^\[Sample data\]/);
    expect(text).not.toContain('소상공인');
    await tap('Find rare types');
    sees('Sample data');
  });

  test('my trade shows a count of zero, and leads to a neighbour', async () => {
    await launchReport();
    await tap('Pick my trade');
    await type('Search types', '네일샵');
    await tap(/^네일숍/);
    expect(screen.getByLabelText('Stores here: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Expected: 10.0')).toBeOnTheScreen();
    await tap(/^1\. 한빛2동/);
    sees(SECOND.label);
    expect(screen.getByLabelText('Share: 5.0%')).toBeOnTheScreen();
  });
});

describe('Rare Types', () => {
  const listed = () => texts(/^(카페|뷔페|피자|꽃집|네일숍)$/);

  test('acceptance 4: only types with one or two stores are listed', async () => {
    await launchReport();
    await tap('Find rare types');
    expect(listed()).toEqual(['뷔페', '꽃집']);
  });

  test('rows open to their shops, and views and search narrow the list', async () => {
    await launchReport();
    await tap('Find rare types');
    sees('2 here, about 32 expected');
    await tap(/^꽃집/);
    ['보기 꽃집 1', '보기로 1', '보기 꽃집 2', 'No address listed'].forEach(
      sees,
    );
    for (const [view, name] of [
      ['1 store', '뷔페'],
      ['2 stores', '꽃집'],
      ['Well under expected', '꽃집'],
      ['None here', '네일숍'],
    ]) {
      await tap(view, 'radio');
      expect(listed()).toEqual([name]);
    }
    await tap('All', 'radio');
    await type('Search types', 'ㅂㅍ');
    expect(listed()).toEqual(['뷔페']);
  });

  test('says when there are none', async () => {
    await launchReport(withFirst({cafe: 3}));
    await tap('Find rare types');
    sees('No rare types in this area');
  });
});

describe('Compare', () => {
  async function compareBoth(api) {
    const app = await launchReport(api);
    await tap('Compare with other areas');
    await tap('Add an area');
    await pickPlace(SECOND);
    await tap('Add to comparison');
    return app;
  }

  test('sets two dongs side by side, shares them, and drops one', async () => {
    await compareBoth(marketApi());
    expect(screen.getByLabelText('한빛2동, Retail: 66.0%')).toBeOnTheScreen();
    lacks(/different months/);
    expect(await sharedText()).toContain('Total stores\n200 / 400');
    await tap(`Remove ${SECOND.label}`);
    sees('Compare two to four neighbourhoods');
  });

  test('offers a dong that is both saved and recent once, until it is added', async () => {
    await launchReport();
    await tap('Save region');
    await relaunch({api: marketApi()});
    await tap('Open comparison');
    await tap('Add an area');
    await tap(/^한빛1동/);
    sees(FIRST.label);
    await tap('Add an area');
    lacks('한빛1동');
  });

  test('flags differing data months, in the shared text too', async () => {
    const api = marketApi();
    api.data.snapshots[1].dataDate = '2026-06-30';
    await compareBoth(api);
    sees(/different months/);
    expect(await sharedText()).toMatch(/different months/);
  });
});
