// The Firebase SDK looks up fetch on `self`.
globalThis.self = globalThis;

// The native provider reports no insets under Jest, and renders nothing until it does.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
