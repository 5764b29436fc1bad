import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
failOnConsole();

// React captures a stack trace for every element, which is slow at Jest's depth of 100 frames.
Error.stackTraceLimit = 15;

// Every test starts at the same instant on fake timers, so none depends on the machine's speed.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-10T12:00:00Z') }));

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The jestSetup file of FlashList 2.0.2 references a missing export; this is its working half.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = jest.requireActual('node:crypto');
  return { getRandomValues, randomUUID };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-haptics');
