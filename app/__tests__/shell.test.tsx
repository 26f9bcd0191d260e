import {screen} from '@testing-library/react-native';
import {launch, tap} from './support/launch';

test.each([
  ['en', ['Market', 'Calculators', 'Tips', 'Q&A', 'Saved']],
  ['ko', ['상권', '계산기', '꿀팁', 'Q&A', '보관함']],
  ['ja', ['Market', 'Calculators', 'Tips', 'Q&A', 'Saved']],
])('a device in %s has five tabs that open', async (language, tabs) => {
  await launch({language});
  for (const name of tabs) {
    await tap(name);
    expect(screen.getByRole('button', {name})).toBeSelected();
  }
});
