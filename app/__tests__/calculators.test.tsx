import AsyncStorage from '@react-native-async-storage/async-storage';
import {ratesFor} from '@sba/core';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {calcRecords} from '../redux/slices/calcRecords';
import {payRecord, vatRecord} from './support/calcFixtures';
import {createFakeApi} from './support/fakeApi';
import {launch, pass, relaunch, tap} from './support/launch';

const WAGE = 'Hourly wage (KRW)';
const CARD_SALES = 'Card and cash-receipt sales (optional)';

beforeEach(() => jest.setSystemTime(new Date('2027-01-06T03:00:00Z')));

async function open(tile: string, {rates = undefined, start = launch} = {}) {
  const api = createFakeApi({rates: rates ?? []});
  api.network.down = !rates;
  const {store} = await start({api});
  await tap('Calculators');
  await tap(tile);
  return () => store.getState().calcRecords.items;
}

async function openSaved(record, rates = []) {
  const {store} = await launch({api: createFakeApi({rates})});
  await act(async () => store.dispatch(calcRecords.actions.put(record)));
  await tap('Saved');
  await tap('Calculations', 'radio');
  await tap(new RegExp(record.label));
  return {store, records: () => store.getState().calcRecords.items};
}

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

async function typePay(wage: string, hours: string, days: string) {
  await type(WAGE, wage);
  await type('Hours per day', hours);
  await type('Days per week', days);
}

async function typeVat(sales: string, purchases: string) {
  await type('Sales amount', sales);
  await type('Purchase amount', purchases);
}

function expectShown(figures: Record<string, string | RegExp>) {
  for (const [id, text] of Object.entries(figures)) {
    expect(screen.getByTestId(id)).toHaveTextContent(text);
  }
}

describe('pay', () => {
  test('acceptance 5: 10,320 for 5 hours on 5 days nets 1,345,212', async () => {
    await open('Pay');
    await typePay('10320', '5', '5');
    expectShown({
      weeklyHours: '25 h',
      holidayPay: '51,600원',
      monthlyGross: '1,345,212원',
      deductions: '0원',
      netPay: /1,345,212원/,
    });
    expect(screen.getByLabelText(WAGE)).toHaveDisplayValue('10,320');
    expect(screen.getByText('1만 320원')).toBeVisible();
    expect(screen.getByText('Below the minimum wage')).toBeVisible();
    await tap('2026', 'radio');
    expect(screen.queryByText('Below the minimum wage')).toBeNull();
  });

  test('acceptance 6: no allowance under 15 hours', async () => {
    await open('Pay');
    await typePay('10320', '3', '4');
    expectShown({holidayPay: '0원'});
  });

  test('acceptance 7: a wage of 9,000 warns and still gives results', async () => {
    await open('Pay');
    await typePay('9000', '5', '5');
    expect(screen.getByText('Below the minimum wage')).toBeVisible();
    expectShown({netPay: /1,173,150원/});
  });

  test('a wrong field gets a message, keeps its text and hides the result', async () => {
    await open('Pay');
    for (const [label, text, message] of [
      [WAGE, '10.700', /whole won/],
      [WAGE, '1,23', /whole won/],
      [WAGE, '-1', /1 to 1,000,000/],
      [WAGE, '1,000,001', /1 to 1,000,000/],
      ['Hours per day', '7:30', /7\.5 is/],
      ['Hours per day', '25', /at most 24/],
      ['Hours per day', '17', /Exceeds legal weekly maximum/],
      ['Days per week', '8', /1 to 7/],
    ] as const) {
      await typePay('10,700원', '５', ' 5 ');
      expectShown({netPay: /1,394,745원/});
      await type(label, text);
      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
      expect(screen.queryByTestId('netPay')).toBeNull();
    }
  });

  test('empty fields are marked only once Save is tapped', async () => {
    const records = await open('Pay');
    await type('Hours per day', '5');
    expect(screen.queryByRole('alert')).toBeNull();
    await tap('Save');
    expect(screen.getAllByText('Fill this in')).toHaveLength(2);
    expect(records()).toEqual([]);
  });

  test('only the payslip differences that apply are shown', async () => {
    await open('Pay');
    await typePay('10700', '5', '5');
    expect(screen.queryByText('On a real payslip')).toBeNull();
    await tap('Standard employee insurance', 'radio');
    expectShown({premiums: '139,350원', employerCost: '1,537,575원'});
    expect(screen.getByText(/Provisional.*employment/)).toBeVisible();
    await typePay('10700', '10', '3');
    expectShown({longDay: '1,617,904원', overtime: '1,757,378원'});
  });
});

describe('VAT', () => {
  test('acceptance 8: more purchases than sales give a refund', async () => {
    await open('VAT');
    expect(screen.getByText(/general taxpayers only/)).toBeVisible();
    await typeVat('11000000', '13200000');
    expectShown({
      outputTax: '1,000,000원',
      inputTax: '1,200,000원',
      vatPayable: /Expected refund200,000원/,
    });
    await typeVat('0', '0');
    expectShown({vatPayable: /Nothing to pay or refund/});
  });

  test("the card credit takes the rate of the period's year", async () => {
    const records = await open('VAT');
    expect(screen.getByText(/due 2027-01-25/)).toBeVisible();
    await typeVat('55000000', '33000000');
    await type(CARD_SALES, '55000000');
    expectShown({vatPayable: /2,000,000원/, vatBalance: '1,285,000원'});
    await tap('Save');
    expect(records()).toMatchObject([
      {label: 'VAT 2026 H2', year: 2026, rates: {cardCreditRate: 0.013}},
    ]);
    await tap('2027 H1', 'radio');
    expect(screen.getByText(/due 2027-07-26/)).toBeVisible();
    expectShown({vatBalance: '1,450,000원'});
    await type('Sales amount', '100');
    expect(screen.getByRole('alert')).toHaveTextContent(/more than the sales/);
  });
});

describe('rates', () => {
  const raised = {...ratesFor(2027), minimumWage: 11_000};

  test('a download is used, and kept for use offline', async () => {
    await open('Pay', {rates: [raised]});
    expect(screen.getByText('2027 minimum wage: 11,000원')).toBeVisible();
    await open('Pay', {start: relaunch});
    expect(screen.getByText('2027 minimum wage: 11,000원')).toBeVisible();
  });

  test('a launch online renews them, with no calculator opened', async () => {
    await launch({api: createFakeApi({rates: [raised]})});
    await open('Pay', {start: relaunch});
    expect(screen.getByText('2027 minimum wage: 11,000원')).toBeVisible();
  });

  test.each([
    ['older', {...raised, checkedOn: '2026-01-01'}],
    ['invalid', {...raised, pensionRate: 5}],
  ])('an %s download changes nothing', async (_kind, set) => {
    await open('Pay', {rates: [set]});
    expect(screen.getByText('2027 minimum wage: 10,700원')).toBeVisible();
  });

  test('a year with no rates says which it used', async () => {
    jest.setSystemTime(new Date('2090-06-01'));
    await open('Pay');
    expect(screen.getByText(/no rates for 2090.*those of 20/)).toBeVisible();
  });
});

describe('saving', () => {
  test('a failed save is shown, and another try makes one record', async () => {
    const records = await open('Pay');
    await typePay('10700', '5', '5');
    const full = jest.spyOn(AsyncStorage, 'setItem');
    const write = full.getMockImplementation();
    full.mockRejectedValue(new Error('Disk full'));
    await tap('Save');
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    full.mockImplementation(write);
    await tap('Save');
    expect(screen.getByText('Calculation saved')).toBeOnTheScreen();
    await type('Days per week', '4');
    await tap('Save');
    expect(records().map(record => record.label)).toEqual([
      '10,700원 × 20 h a week',
      '10,700원 × 25 h a week',
    ]);
    expect(JSON.stringify(records()[0]).length).toBeLessThan(1024);
    const {store} = await relaunch();
    expect(store.getState().calcRecords.items).toEqual(records());
  });
});

describe('a saved record', () => {
  test('keeps its rates until the user recalculates', async () => {
    const saved = payRecord({inputs: {deductionMode: 'insurance'}});
    const {records} = await openSaved(saved, [
      {...ratesFor(2026), pensionRate: 0.06},
    ]);
    await type('Label (optional)', 'Mornings');
    await tap('Save changes');
    const updatedAt = expect.stringMatching(/^2027-01-06/);
    expect(records()).toEqual([{...saved, label: 'Mornings', updatedAt}]);
    await tap(/^Recalculate/);
    await tap('Save a copy');
    expect(records().map(({rates}) => rates.pensionRate)).toEqual([
      0.06, 0.0475,
    ]);
  });

  test('has a label that follows its inputs, unless the user wrote it', async () => {
    const {records} = await openSaved(vatRecord({label: 'VAT 2026 H2'}));
    await tap('2027 H1', 'radio');
    await tap('Save changes');
    expect(records()).toMatchObject([{label: 'VAT 2027 H1', year: 2027}]);
    await type('Label (optional)', 'Summer');
    await tap('2026 H1', 'radio');
    await tap('Save changes');
    expect(records()).toMatchObject([{label: 'Summer', year: 2026}]);
  });

  test('can be saved anew if it is deleted while open', async () => {
    const {store, records} = await openSaved(vatRecord());
    await act(async () => store.dispatch(calcRecords.actions.remove('vat-1')));
    expect(screen.getByText(/was deleted/)).toBeVisible();
    await tap('Save');
    expect(records()).toMatchObject([{result: {payable: -200_000}}]);
  });
});
