import { test } from '../appFixture';

test('drawer', async ({ app }) => {
  await app.press('Open menu');
  await app.capture('drawer');
});
