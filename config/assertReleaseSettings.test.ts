import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { assertReleaseSettings } from './assertReleaseSettings';

const readSettings = (path) => parseEnv(readFileSync(path, 'utf8'));

test.each(Object.keys(readSettings('.env.example')))(
  'a release without %s is refused, naming it',
  (name) => {
    expect(() =>
      assertReleaseSettings({
        ...readSettings('config/check.env'),
        [name]: '',
      }),
    ).toThrow(name);
  },
);

test('a release with a cleartext address is refused', () => {
  const settings = {
    ...readSettings('config/check.env'),
    EXPO_PUBLIC_ROUTER_URL: 'http://127.0.0.1:8002',
  };
  expect(() => assertReleaseSettings(settings)).toThrow(
    'EXPO_PUBLIC_ROUTER_URL must be an https URL',
  );
});
