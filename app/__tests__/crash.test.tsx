import {screen} from '@testing-library/react-native';
import {launch, tap} from './support/launch';

let mockBroken = true;
jest.mock('../screens/TipsScreen', () => ({
  TipsScreen() {
    if (mockBroken) {
      throw new RangeError('typed by the user');
    }
    return null;
  },
}));

test('a crashed screen is reported without its message, and recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {api} = await launch();
  await tap('Tips');
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  const [report] = api.reportCrash.mock.calls[0];
  expect(report).toMatchObject({
    kind: 'RangeError',
    stack: expect.stringContaining('TipsScreen'),
  });
  expect(JSON.stringify(report)).not.toContain('typed');
  mockBroken = false;
  await tap('Retry');
  expect(screen.queryByText('This screen ran into a problem')).toBeNull();
});
