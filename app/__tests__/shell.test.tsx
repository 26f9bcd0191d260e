import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Animated} from 'react-native';
import {content} from './support/contentFixtures';
import {createFakeApi} from './support/fakeApi';
import {launch, pass, tap} from './support/launch';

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

test('a tab that is drawn ahead asks for nothing until it is opened', async () => {
  const {api} = await launch({api: createFakeApi(content())});
  await pass(2000);
  expect(screen.queryByLabelText('Search Q&A')).toBeNull();
  expect(
    screen.getByLabelText('Search Q&A', {includeHiddenElements: true}),
  ).toBeTruthy();
  expect(api.getQaList).not.toHaveBeenCalled();
  await tap('Q&A');
  expect(await screen.findByText('When is VAT due?')).toBeVisible();
  expect(api.getQaList).toHaveBeenCalledTimes(1);
  expect(api.getTips).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with reduced motion %s, the tiles turn %i times',
  async (reduced, turns) => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(reduced);
    await launch();
    const timing = jest.spyOn(Animated, 'timing');
    await tap('Calculators');
    expect(
      timing.mock.calls.filter(([, {duration}]) => duration === 350),
    ).toHaveLength(turns);
  },
);
