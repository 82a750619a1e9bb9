import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { TextDecoder } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A cold transform cache exceeds the default of 1 s.
configure({ asyncUtilTimeout: 20_000 });

// jest-expo installs Expo's UTF-8-only decoder beside Node's Buffer, a pair that no phone has and
// that @exodus/bytes mistakes for a complete decoder.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
});

// Jest loads this component precompiled, without worklets. test/browser/librarySwipe.spec.ts covers the swipe.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: ({ children }) => children,
}));

// The drawer library probes the deprecated InteractionManager on import, which would warn in every test file.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    warn(message, ...details);
};
