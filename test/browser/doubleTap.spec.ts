import { test } from './appFixture';

test('a slow double tap on "Erase all data" does not reach its confirmation', async ({
  app,
  page,
}) => {
  await app.openMenuEntry('Settings');
  await app.press(/Erase all data/);
  const confirmBox = await app.findControl('Erase everything').boundingBox();
  await app.press('Cancel');
  const row = app.findControl(/Erase all data/);

  await row.click();
  await page.waitForTimeout(150);
  await page.mouse.click(confirmBox.x + 20, confirmBox.y + 20);

  await page.waitForTimeout(1000);
  await app.expectText('Erase all your data?');
});
