import 'react-native-gesture-handler/jestSetup';

import { createSeededRandom } from './seeded-random';

beforeEach(() => {
  Math.random = createSeededRandom(1);
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet-mock').bottomSheetMock);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `eupnea://${path}`,
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});
