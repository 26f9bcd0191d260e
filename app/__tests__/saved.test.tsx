import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {payRecord, vatRecord} from './support/calcFixtures';
import {minutesAgo} from './support/contentFixtures';
import {launch, pass, relaunch, tap} from './support/launch';
import {FIRST, marketApi, openReport} from './support/marketFixtures';
import {storedItems, storeItems} from './support/storage';

const SHIFTS = ['Shift A', 'Shift B', 'Shift C'];
const records = SHIFTS.map((label, age) =>
  payRecord({id: label, label, createdAt: minutesAgo(age)}),
);

async function openCalculations() {
  await tap('Saved');
  await tap('Calculations', 'radio');
}

async function start(items = records) {
  await storeItems('calcRecords', items);
  await launch();
  await openCalculations();
}

async function swipe(title: string, translationX = -200, end = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe ${title}`), [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationX: -20},
      {translationX},
      {state: end, translationX},
    ]),
  );
  await pass(300);
}

const shown = () =>
  screen.queryAllByText(/^Shift/).map(row => row.props.children);

test('acceptance 1: a fresh install has nothing saved in any segment', async () => {
  await launch();
  await tap('Saved');
  for (const segment of ['Regions', 'Calculations', 'Bookmarks']) {
    await tap(segment, 'radio');
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  }
  expect(screen.queryByText(/couldn't be opened/)).toBeNull();
});

test('acceptance 9: a saved region opens offline from its cached report', async () => {
  const api = marketApi();
  await launch({api});
  await openReport();
  await tap('Save region');
  api.network.down = true;
  await relaunch({api});
  await tap('Saved');
  await tap(new RegExp(FIRST.label));
  expect(screen.getByText(/^Offline – data from .*2026/)).toBeOnTheScreen();
  expect(screen.getByTestId('total-stores')).toHaveTextContent(/200/);
});

test('acceptance 11: Undo brings a calculation back; without it, it is gone after a restart', async () => {
  await start();
  await swipe('Shift B');
  expect(shown()).toEqual(['Shift A', 'Shift C']);
  expect(await storedItems('calcRecords')).toHaveLength(2);
  await pass(4400);
  await tap('Undo');
  expect(shown()).toEqual(SHIFTS);
  expect(await storedItems('calcRecords')).toEqual(records);

  await swipe('Shift A');
  await pass(4800);
  expect(screen.queryByText('Undo')).toBeNull();
  await relaunch();
  await openCalculations();
  expect(shown()).toEqual(['Shift B', 'Shift C']);
});

test('one Undo puts two quick deletions back in their places', async () => {
  await start();
  await swipe('Shift A');
  await swipe('Shift C');
  expect(screen.getByText('2 items deleted')).toBeOnTheScreen();
  await tap('Undo');
  expect(shown()).toEqual(SHIFTS);
  expect(await storedItems('calcRecords')).toEqual(records);
});

test('Undo leaves alone a deletion whose time has run out', async () => {
  await start();
  await swipe('Shift A');
  await pass(5000);
  await swipe('Shift C');
  await tap('Undo');
  expect(shown()).toEqual(['Shift B', 'Shift C']);
});

test('a short or cancelled swipe deletes nothing', async () => {
  await start();
  await swipe('Shift A', -50);
  await swipe('Shift B', -200, State.CANCELLED);
  expect(shown()).toEqual(SHIFTS);
});

test("a screen reader's action deletes as a swipe does", async () => {
  await start();
  const row = screen.getByRole('button', {name: /Shift B/});
  expect(row.props.accessibilityActions).toEqual([
    {name: 'delete', label: 'Delete'},
  ]);
  fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});
  await pass();
  expect(shown()).toEqual(['Shift A', 'Shift C']);
  await tap('Undo');
  expect(shown()).toEqual(SHIFTS);
});

test.each([
  [payRecord(), /Net pay 1,345,212원/, '10,320'],
  [vatRecord(), /Expected refund 200,000원/, '11,000,000'],
])(
  'a calculation shows its result and reopens filled in (%#)',
  async (record, summary, typed) => {
    await start([record]);
    await tap(summary);
    expect(screen.getByDisplayValue(typed)).toBeOnTheScreen();
  },
);
