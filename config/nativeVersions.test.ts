import bundledVersions from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';

import { dependencies } from '../package.json';
import { packages } from '../package-lock.json';

test.each(Object.keys(dependencies).filter((name) => name in bundledVersions))(
  '%s has a version that the Expo SDK supports',
  (name) => {
    expect(
      satisfies(
        packages[`node_modules/${name}`].version,
        bundledVersions[name],
      ),
    ).toBe(true);
  },
);
