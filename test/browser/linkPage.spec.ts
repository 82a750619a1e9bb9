import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { VERSION_ONE_PAYLOAD } from '../fixtures/versionOneLink';

const SITE_DIRECTORY = join(__dirname, '../../site');
const SITE_URL = 'https://site.test';

let requests;

// Playwright answers every request from site/, so none reaches a network.
test.beforeEach(async ({ page }) => {
  requests = [];
  await page.route('**', async (route) => {
    const request = route.request();
    requests.push(request);
    const { pathname } = new URL(request.url());
    const path = join(SITE_DIRECTORY, pathname.replace(/\/$/, '/index.html'));
    await route.fulfill({ path });
  });
});

function getSaveButton(page) {
  return page.getByRole('link', { name: 'Save in Bendwise' });
}

test('Save opens the app with the whole payload', async ({ page }) => {
  await page.goto(`${SITE_URL}/r/#${VERSION_ONE_PAYLOAD}`);
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  const navigation = new Promise((resolve) =>
    session.once('Page.frameRequestedNavigation', resolve),
  );
  await getSaveButton(page).click({ noWaitAfter: true });
  expect((await navigation).url).toBe(`bendwise://r#${VERSION_ONE_PAYLOAD}`);
});

test('no request carries the route', async ({ page }) => {
  await page.goto(`${SITE_URL}/r/#${VERSION_ONE_PAYLOAD}`);
  const sentData = requests.map((request) => [
    request.url(),
    request.headers(),
    request.postData(),
  ]);
  expect(JSON.stringify(sentData)).not.toContain(
    VERSION_ONE_PAYLOAD.slice(0, 12),
  );
});

test('a second link in the same tab replaces the first', async ({ page }) => {
  await page.goto(`${SITE_URL}/r/#first`);
  await page.goto(`${SITE_URL}/r/#second`);
  await expect(getSaveButton(page)).toHaveAttribute(
    'href',
    'bendwise://r#second',
  );
});

for (const fragment of ['', '#<b>text</b>']) {
  test(`the fragment "${fragment}" shows that the link is damaged`, async ({
    page,
  }) => {
    await page.goto(`${SITE_URL}/r/${fragment}`);
    await expect(page.getByText('This link is damaged')).toBeVisible();
    await expect(getSaveButton(page)).toBeHidden();
  });
}

for (const path of ['/r/#payload', '/help.html', '/privacy.html']) {
  test(`${path} loads only the site's stylesheet and mark`, async ({
    page,
  }) => {
    await page.goto(SITE_URL + path, { waitUntil: 'networkidle' });
    expect(new Set(requests.slice(1).map((request) => request.url()))).toEqual(
      new Set([`${SITE_URL}/style.css`, `${SITE_URL}/mark.svg`]),
    );
  });

  test(`${path} fits a small phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto(SITE_URL + path);
    expect(
      await page.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(320);
  });
}
