import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {getLocales} from 'react-native-localize';
import App from '../../App';
import {PlaceholderAdSlot} from '../../components/AdSlot';
import {createAppStore} from '../../redux/store';
import {createFakeApi} from './fakeApi';

/** Lets that much time pass, with all that it sets off. */
export const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app on whatever the mock storage holds. */
export async function launch({
  api = createFakeApi(),
  language = 'en',
  adSlot = PlaceholderAdSlot,
} = {}) {
  jest.mocked(getLocales).mockReturnValue([{languageCode: language}]);
  const appStore = createAppStore(api);
  render(<App appStore={appStore} adSlot={adSlot} />);
  await pass();
  return {api, store: appStore.store};
}

/** Closes the app without warning and starts it again. */
export async function relaunch(options?) {
  await pass();
  screen.unmount();
  return launch(options);
}

/** Taps the control with that role and name; tabs count as buttons here. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await pass();
}
