import * as fc from 'fast-check';

// One seed, so that a property that fails here fails everywhere.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 100) });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests cause failures on purpose, and some check what was logged.
jest.mock('../src/utils/logError');

// Jest lays nothing out, so lists are told that twelve rows fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const list = { x: 0, y: 0, width: 390, height: 720 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => list,
    measureFirstChildLayout: () => list,
    measureItemLayout: () => ({ ...list, height: 60 }),
  };
});
