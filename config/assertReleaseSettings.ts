export type Environment = Record<string, string | undefined>;

const KEY_NAMES = ['GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY'];
const ADDRESS_NAMES = [
  'EXPO_PUBLIC_ROUTER_URL',
  'EXPO_PUBLIC_GEOCODER_URL',
  'EXPO_PUBLIC_BUMP_SOURCE_URL',
  'EXPO_PUBLIC_SITE_URL',
];

/** Release builds block cleartext HTTP, so every address must be https. */
function isHttpsUrl(value: string = ''): boolean {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

/** @throws Error that names every missing or invalid setting. */
export function assertReleaseSettings(environment: Environment): void {
  const problems = [
    ...KEY_NAMES.filter((name) => !environment[name]).map(
      (name) => `${name} is not set`,
    ),
    ...ADDRESS_NAMES.filter((name) => !isHttpsUrl(environment[name])).map(
      (name) => `${name} must be an https URL`,
    ),
  ];
  if (problems.length > 0) {
    throw new Error(
      `A release build needs these settings (see .env.example):\n${problems.join('\n')}`,
    );
  }
}
