import AsyncStorage from '@react-native-async-storage/async-storage';
import {configure} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => ({getLocales: jest.fn()}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const phone = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: phone, screen: phone});
configure({asyncUtilTimeout: 10_000});

// Time moves only when a test waits or moves it, so no timer outlives a test.
beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => {
  jest.restoreAllMocks();
});
