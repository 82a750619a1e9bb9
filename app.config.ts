// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { assertReleaseSettings } from './config/assertReleaseSettings';
import { createExpoConfig } from './config/createExpoConfig';

assertReleaseSettings(process.env);

export default createExpoConfig({
  applicationId: 'app.bendwise',
  assetDirectory: './assets',
  environment: process.env,
});
