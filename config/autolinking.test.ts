import { execFileSync } from 'node:child_process';

/** Autolinking follows a project's own dependencies, so dev/phone/package.json must point it at the root's. */
function listLinkedModules(projectRoot) {
  const runAutolinking = (command) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [
          require.resolve('expo/bin/autolinking'),
          command,
          '--platform',
          'android',
          '--json',
        ],
        { cwd: projectRoot, encoding: 'utf8' },
      ),
    );
  return [
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ].sort();
}

test('the development build links the same native modules as the release', () => {
  const releaseModules = listLinkedModules('.');
  expect(releaseModules).toContain('expo-sqlite');
  expect(listLinkedModules('dev/phone')).toEqual(releaseModules);
});
