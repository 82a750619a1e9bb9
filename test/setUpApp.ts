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
