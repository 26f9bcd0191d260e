import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {resources} from '../../services/resources';
import {createFakeApi} from '../support/fakeApi';
import {launch, relaunch, tap} from '../support/launch';
import {keysUnder} from '../support/storage';
import sample from './0.1.json';

const entriesUnder = (prefix: RegExp) =>
  Object.entries(sample)
    .filter(([key]) => prefix.test(key))
    .map(([key, value]) => [key.replace(prefix, ''), value]);

async function startOffline() {
  for (const [key, value] of Object.entries(sample)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  const api = createFakeApi();
  api.network.down = true;
  await launch({api});
  // The second start reads whatever the first one wrote back.
  return relaunch({api});
}

describe('what release 0.1 stored', () => {
  test('opens with every record whole', async () => {
    const {store} = await startOffline();
    const slices = entriesUnder(/^records:/);
    expect(slices).toHaveLength(6);
    for (const [slice, stored] of slices) {
      expect(store.getState()[slice]).toMatchObject({...stored, _persist: {rehydrated: true}});
    }
    expect(await keysUnder('damaged:')).toEqual([]);
  });

  test.each(entriesUnder(/^cache:(kept|recent):/))('still reads the copy of %s', (key, copy) => {
    expect(resources[key.split('/')[0]].schema.parse(copy)).toMatchObject(copy);
  });

  test.each([
    ['Regions', /한빛1동/, /^Offline – data from/],
    ['Calculations', /Winter return/, /200,000원/],
    ['Bookmarks', /Hiring/, 'Hiring, step 1'],
    ['Bookmarks', /When is VAT due/, 'First of vat'],
    ['Bookmarks', /A withdrawn question/, 'Remove bookmark'],
  ])('opens offline from %s: %s', async (segment, row, text) => {
    await startOffline();
    await tap('Saved');
    await tap(segment, 'radio');
    await tap(row);
    expect(screen.queryByText('Swipe left to delete')).toBeNull();
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  });
});
