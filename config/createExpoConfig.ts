import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from '../package.json';
import { colors } from '../src/theme/colors';
import type { Environment } from './assertReleaseSettings';
import {
  createShareLinkIntentFilter,
  GPX_INFO_PLIST,
  GPX_INTENT_FILTER,
} from './associations';

interface Options {
  applicationId: string;
  /** Relative to the Expo project root. */
  assetDirectory: string;
  environment: Environment;
}

const BACKGROUND_LOCATION_TEXT =
  'Bendwise keeps recording your drive while the screen is locked or another app is in front.';

function listPlugins({
  assetDirectory,
  environment,
}: Options): ExpoConfig['plugins'] {
  return [
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: colors.background,
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
    // Its backup rules stop Android from restoring the database without the key.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Bendwise uses your location to start routes where you are and to record your drives.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        // expo-location links Core Motion, for which App Store Connect requires a text.
        motionUsagePermission: 'Bendwise does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: `${assetDirectory}/notification-icon.png`,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${assetDirectory}/notification-icon.png`,
        color: colors.primary,
      },
    ],
    'expo-widgets',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Bendwise uses the camera for the photos and videos that you pin to a drive.',
        microphonePermission:
          'Bendwise records sound with the videos that you pin to a drive.',
        photosPermission:
          'Bendwise copies the photos and videos that you choose to pin to a drive.',
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ];
}

/** Two plugins add the push entitlement, which local notifications do not need. A mod added before them runs after them. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** The native configuration that the release and the phone development build share. */
export function createExpoConfig(options: Options): ExpoConfig {
  const { applicationId, assetDirectory, environment } = options;
  const siteUrls = environment.EXPO_PUBLIC_SITE_URL
    ? [new URL(environment.EXPO_PUBLIC_SITE_URL)]
    : [];
  return removePushEntitlement({
    name: 'Bendwise',
    slug: 'bendwise',
    scheme: 'bendwise',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      associatedDomains: siteUrls.map(({ hostname }) => `applinks:${hostname}`),
      infoPlist: GPX_INFO_PLIST,
    },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: colors.primaryContainer,
      },
      // Every location fix travels in a persisted job, which crashes the app without RECEIVE_BOOT_COMPLETED.
      permissions: [
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.POST_NOTIFICATIONS',
      ],
      // The project template declares it, and only React Native's debug overlay uses it.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      intentFilters: [
        GPX_INTENT_FILTER,
        ...siteUrls.map(createShareLinkIntentFilter),
      ],
    },
    plugins: listPlugins(options),
    experiments: { reactCompiler: true },
  });
}
