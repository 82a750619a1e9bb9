// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createExpoConfig } from '../../config/createExpoConfig';

const config: ExpoConfig = {
  ...createExpoConfig({
    applicationId: 'app.bendwise.dev',
    assetDirectory: '../../assets',
    environment: process.env,
  }),
  name: 'Bendwise Dev',
  extra: {
    hasMapKeys: Boolean(
      process.env.GOOGLE_MAPS_ANDROID_KEY && process.env.GOOGLE_MAPS_IOS_KEY,
    ),
  },
};

export default config;
