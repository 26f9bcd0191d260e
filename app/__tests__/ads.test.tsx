import {act, fireEvent, screen} from '@testing-library/react-native';
import {useNavigation} from '@react-navigation/native';
import {AppState, DeviceEventEmitter} from 'react-native';
import {TABS} from '../App';
import {PlaceholderAdSlot} from '../components/AdSlot';
import {BackendAdSlot} from '../components/BackendAdSlot';
import {crashDetails} from '../services/crashDetails';
import {createFakeApi} from './support/fakeApi';
import {launch, pass, relaunch, tap} from './support/launch';

const ad = (id, linkUrl = 'https://shop.example/') => ({
  id,
  linkUrl,
  imageUrl: `/images/${id}`,
  altText: id,
});
const banner = id => screen.queryByRole('link', {name: `Ad: ${id}`});

async function launchWithAds(...ads) {
  const launched = await launch({
    api: createFakeApi({ads}),
    adSlot: BackendAdSlot,
  });
  await pass();
  return launched;
}

const PLACE = {dongCode: '99110510', label: 'A B C'};
const PARAMS = {
  Report: PLACE,
  RareTypes: PLACE,
  CardViewer: {tipId: 'a'},
  QaDetail: {qaId: 'a'},
};

test.each(Object.keys(TABS))(
  'every route of %s has the slot, but for the calculator inputs',
  async tab => {
    let navigation;
    function Probe(props) {
      navigation = useNavigation();
      return <PlaceholderAdSlot {...props} />;
    }
    const {api} = await launch({adSlot: Probe});
    for (const name of TABS[tab].screens) {
      act(() => navigation.navigate(tab, {screen: name, params: PARAMS[name]}));
      await pass();
      expect([
        navigation.getCurrentRoute().name,
        screen.queryAllByTestId('ad-slot').length,
      ]).toEqual([
        name,
        ['PayCalculator', 'VatSimulator'].includes(name) ? 0 : 1,
      ]);
    }
    expect(api.reportCrash).not.toHaveBeenCalled();
  },
);

test('the ad changes once a minute, and not with the tab', async () => {
  await launchWithAds(ad('one'), ad('two'));
  await tap('Tips');
  await pass(58_000);
  expect(banner('one')).toBeOnTheScreen();
  await pass(2000);
  expect(banner('two')).toBeOnTheScreen();
  await pass(61_000);
  expect(screen.getByText('Ad space')).toBeOnTheScreen();
});

test('no ad is asked for in the background or over the keyboard', async () => {
  const {api} = await launchWithAds(ad('one'), ad('two'));
  const moveTo = state =>
    act(() => {
      AppState.currentState = state;
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener(state));
    });
  moveTo('background');
  await pass(120_000);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {}}));
  moveTo('active');
  await pass(120_000);
  expect(screen.queryByTestId('ad-slot')).toBeNull();
  expect(api.nextAd).toHaveBeenCalledTimes(1);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  await pass();
  expect(banner('two')).toBeOnTheScreen();
});

test('a failed image gives way to the placeholder', async () => {
  await launchWithAds(ad('one'));
  fireEvent(screen.getByTestId('ad-image'), 'error');
  expect(screen.getByText('Ad space')).toBeOnTheScreen();
});

test('a tap is counted, and a calculator that it opens has no slot', async () => {
  const {api} = await launchWithAds(ad('one', 'app://pay'));
  await tap('Ad: one', 'link');
  expect(api.countAdTap).toHaveBeenCalledWith('one', expect.any(String));
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('a hidden ad is reported, and stays hidden after a restart', async () => {
  const {api, store} = await launchWithAds(ad('one'));
  const {deviceId} = store.getState().install;
  await tap('Hide and report this ad');
  expect(banner('one')).toBeNull();
  expect(api.reportAd).toHaveBeenCalledWith('one', deviceId);
  await relaunch({api, adSlot: BackendAdSlot});
  await pass();
  expect(api.nextAd).toHaveBeenLastCalledWith(deviceId, ['one']);
});

test('the install is registered once, however long that takes', async () => {
  const api = createFakeApi();
  api.network.down = true;
  await launch({api});
  await pass();
  api.network.down = false;
  await pass(20_000);
  await relaunch({api});
  await pass(600_000);
  const [[first], [second], ...later] = api.registerInstall.mock.calls;
  expect([second, later]).toEqual([first, []]);
});

test('a crash report leaves out the message, also one that looks like a frame', () => {
  const error = new TypeError('wage 10700\n    at home (memo:1)');
  error.stack = `TypeError: ${error.message}\n    at pay (address at /var/A1/main.jsbundle:1:20)`;
  expect(crashDetails(error)).toEqual({
    kind: 'TypeError',
    stack: 'at pay (address at main.jsbundle:1:20)',
  });
});
