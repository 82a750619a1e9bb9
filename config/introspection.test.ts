import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

let infoPlist,
  entitlements,
  podProperties,
  manifest,
  gradleProperties,
  application;

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      env: {
        ...process.env,
        ...parseEnv(readFileSync('config/check.env', 'utf8')),
      },
      encoding: 'utf8',
    },
  );
  const { ios, android } = JSON.parse(json)._internal.modResults;
  ({ infoPlist, entitlements, podfileProperties: podProperties } = ios);
  ({ gradleProperties } = android);
  ({ manifest } = android.manifest);
  [application] = manifest.application;
});

const listIntentData = () =>
  application.activity[0]['intent-filter'].flatMap(({ data = [] }) =>
    data.map(({ $ }) => $),
  );

describe('iOS', () => {
  test('builds SQLite with SQLCipher', () => {
    expect(podProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('receives locations in the background', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  test.each([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s in its own words', (key) => {
    expect(infoPlist[key]).toMatch(/^Bendwise /);
  });

  test('has the map key', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-map-key');
  });

  test('supports Live Activities', () => {
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test('has no push entitlement', () => {
    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  test('opens share links of the site', () => {
    expect(entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:bendwise.example',
    ]);
  });

  test('opens links of its own scheme', () => {
    expect(
      infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes),
    ).toContain('bendwise');
  });

  test('opens GPX files', () => {
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'com.topografix.gpx',
    ]);
  });

  test('does not expose its documents in the Files app', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  });
});

describe('Android', () => {
  test('builds SQLite with SQLCipher', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
  });

  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares %s', (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}` },
    });
  });

  test('does not ask to draw over other apps', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: {
        'android:name': 'android.permission.SYSTEM_ALERT_WINDOW',
        'tools:node': 'remove',
      },
    });
  });

  test('has the map key', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': 'android-map-key',
      },
    });
  });

  test('keeps the database out of backups and device transfers', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('opens share links of the site', () => {
    expect(listIntentData()).toContainEqual({
      'android:scheme': 'https',
      'android:host': 'bendwise.example',
      'android:pathPrefix': '/r/',
    });
  });

  test.each(['application/gpx+xml', 'application/octet-stream'])(
    'opens files of type %s',
    (mimeType) => {
      expect(listIntentData()).toContainEqual({
        'android:scheme': 'content',
        'android:mimeType': mimeType,
      });
    },
  );
});
