import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {content, qaEntry} from './support/contentFixtures';
import {createFakeApi, httpError} from './support/fakeApi';
import {launch, pass, relaunch, tap} from './support/launch';
import {storedItems} from './support/storage';

async function open(tab: string, fixtures = content()) {
  const api = createFakeApi(fixtures);
  await launch({api});
  await tap(tab);
  return api;
}

async function search(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Search Q&A'), text);
  await pass();
}

async function pull() {
  fireEvent(screen.getByTestId('card-list'), 'refresh');
  await pass();
}

async function scrollPager(x: number) {
  fireEvent.scroll(screen.getByTestId('pager'), {
    nativeEvent: {
      contentOffset: {x, y: 0},
      contentSize: {width: 390 * 4, height: 600},
      layoutMeasurement: {width: 390, height: 600},
    },
  });
  await pass();
}

async function openBookmarks() {
  await tap('Saved');
  await tap('Bookmarks', 'radio');
}

describe('tips', () => {
  test('acceptance 10: three swipes show the fourth card and dot', async () => {
    await open('Tips');
    await tap(/Hiring/);
    expect(screen.getByText('Hiring, step 1')).toBeOnTheScreen();
    for (const page of [1, 2, 3]) {
      await scrollPager(390 * page);
    }
    expect(screen.getByText('Hiring, step 4')).toBeOnTheScreen();
    expect(screen.queryByText('Hiring, step 1')).toBeNull();
    const dots = within(screen.getByLabelText('Card 4 of 4'));
    expect(dots.getAllByTestId(/dot/).map(dot => dot.props.testID)).toEqual([
      'dot',
      'dot',
      'dot',
      'current-dot',
    ]);
    expect(screen.queryByRole('button', {name: 'Next card'})).toBeNull();
  });

  test('a card whose picture is missing still shows its text', async () => {
    await open('Tips');
    await tap(/Signing a lease/);
    const pager = within(screen.getByTestId('pager'));
    const hidden = {includeHiddenElements: true};
    fireEvent(pager.getByTestId('tip-picture', hidden), 'error');
    expect(pager.queryByTestId('tip-picture', hidden)).toBeNull();
    expect(screen.getByText('Signing a lease, step 1')).toBeOnTheScreen();
  });

  test('a thumbnail that failed out of sight is tried again on opening', async () => {
    await open('Tips');
    const {api} = await relaunch({api: createFakeApi(content())});
    await pass(1000);
    const pictures = () =>
      screen.queryAllByTestId('tip-picture', {includeHiddenElements: true});
    fireEvent(pictures()[0], 'error');
    expect(pictures()).toHaveLength(1);
    api.network.delayMs = 300;
    await tap('Tips');
    await pass(500);
    expect(pictures()).toHaveLength(2);
  });

  test('a pull drops what was unpublished, and then ends', async () => {
    const api = await open('Tips');
    api.data.tips = [];
    api.network.delayMs = 1000;
    await pull();
    expect(screen.getByTestId('card-list').props.refreshing).toBe(true);
    await pass(1500);
    expect(screen.getByText('No tips yet')).toBeOnTheScreen();
    expect(screen.getByTestId('card-list').props.refreshing).toBe(false);
  });
});

describe('Q&A', () => {
  test('acceptance 12: an entry has three lines, cautions and the footer', async () => {
    await open('Q&A');
    await tap(/When is VAT due/);
    const lines = screen.getAllByRole('listitem');
    expect(lines).toHaveLength(3);
    ['First', 'Second', 'Third'].forEach((word, index) =>
      expect(lines[index]).toHaveTextContent(`${index + 1}${word} of vat`),
    );
    for (const text of [
      'Cautions',
      'Caution of vat',
      /Article 55/,
      'General guidance, not legal advice.',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('the filter and search work offline, and leave the whole list cached', async () => {
    const api = await open('Q&A');
    await tap('Tax', 'radio');
    expect(screen.queryByText(/break/)).toBeNull();
    api.network.down = true;
    await relaunch({api});
    await tap('Q&A');
    await search('주휴 수당');
    expect(screen.getByText(/주휴수당은/)).toBeOnTheScreen();
    expect(screen.queryByText(/break/)).toBeNull();
    await tap('Tax', 'radio');
    await tap('Show all questions');
    await tap(/How long is a break/);
    expect(screen.getByText('Second of break')).toBeOnTheScreen();
  });

  test('markup, quotes, % and _ are plain text in content and in a search', async () => {
    const odd = `<b>3.3%</b> "a_b" 'c' {{count}} $t(retry)`;
    const entry = {...qaEntry('odd', odd), source: odd};
    await open('Q&A', {tips: [], qa: [...content().qa, entry]});
    for (const typed of ['%', '_', '<b>', '"', "'"]) {
      await search(typed);
      expect(screen.getByText(odd)).toBeOnTheScreen();
      expect(screen.queryByText(/break/)).toBeNull();
    }
    await tap(/a_b/);
    expect(
      screen.getByText(`Source: ${odd}`, {exact: false}),
    ).toBeOnTheScreen();
  });
});

describe.each([
  {
    tab: 'Tips',
    field: 'tips',
    list: 'getTips',
    title: 'Hiring',
    body: 'Hiring, step 1',
  },
  {
    tab: 'Q&A',
    field: 'qa',
    list: 'getQaList',
    title: 'When is VAT due?',
    body: 'First of vat',
  },
])('$tab', ({tab, field, list, title, body}) => {
  const row = new RegExp(title);
  async function bookmark() {
    const api = await open(tab);
    await tap(row);
    await tap('Add bookmark');
    return api;
  }

  test('with no copy, offline, asks for a connection and retries', async () => {
    const api = createFakeApi(content());
    api.network.down = true;
    await launch({api});
    await tap(tab);
    expect(screen.getByText('Connect to load content')).toBeOnTheScreen();
    api.network.down = false;
    await tap('Retry');
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a bookmark toggles, and is stored each time', async () => {
    await bookmark();
    expect(await storedItems('bookmarks')).toMatchObject([{title}]);
    await tap('Remove bookmark');
    expect(await storedItems('bookmarks')).toEqual([]);
  });

  test.each(['offline', 'failing'])(
    'a backend that is %s marks no bookmark',
    async fault => {
      const api = await bookmark();
      api.data[field] = [];
      api.network.down = fault === 'offline';
      if (fault === 'failing') {
        api[list].mockRejectedValue(httpError(503));
      }
      await relaunch({api});
      await openBookmarks();
      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.queryByText('No longer available')).toBeNull();
    },
  );

  test('a cached list older than the bookmark does not mark it', async () => {
    const api = await bookmark();
    await AsyncStorage.setItem(
      `cache:kept:${field === 'qa' ? 'qaList' : field}/`,
      '[]',
    );
    api.network.down = true;
    await relaunch({api});
    await openBookmarks();
    expect(screen.queryByText('No longer available')).toBeNull();
    await tap(row);
    expect(screen.getByText('Connect to load content')).toBeOnTheScreen();
  });

  test('a bookmark opens offline', async () => {
    const api = await bookmark();
    api.network.down = true;
    await relaunch({api});
    await openBookmarks();
    await tap(row);
    expect(screen.getByText(body)).toBeOnTheScreen();
  });

  test('a list without the item marks its bookmark until it is back', async () => {
    const api = await bookmark();
    api.data[field] = [];
    await openBookmarks();
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    api.data[field] = content()[field];
    await pull();
    expect(screen.queryByText('No longer available')).toBeNull();
  });

  test('a 404 marks the bookmark for good, and it can be removed', async () => {
    const api = await bookmark();
    api.data[field] = [];
    api[list].mockRejectedValue(httpError(503));
    await openBookmarks();
    await tap(row);
    expect(screen.queryByText(body)).toBeNull();
    api.network.down = true;
    await relaunch({api});
    await openBookmarks();
    await tap(/No longer available/);
    await tap('Remove bookmark');
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
    expect(await storedItems('bookmarks')).toEqual([]);
  });
});
