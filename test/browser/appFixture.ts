import { expect, test as base } from '@playwright/test';

const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
/** The app ignores a second press at the same position within this time. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const ANIMATION_MS = 450;

/** Runs in the page. Doubles body text and, as AppText does, enlarges headings and figures less. */
function enlargeText() {
  const elements = [
    ...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input'),
  ].filter(
    (element) =>
      !element.dataset.enlarged &&
      !element.closest(
        '[aria-label="Open the development panel"], [role="img"]',
      ),
  );
  const styles = elements.map((element) => ({ ...getComputedStyle(element) }));
  elements.forEach((element, index) => {
    const { fontFamily, fontSize, lineHeight } = styles[index];
    const size = parseFloat(fontSize);
    if (fontFamily.includes('ionicons') || size > 40) return;
    const scale = size >= 24 ? 1.4 : 2;
    Object.assign(element.style, {
      fontSize: `${size * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
    element.dataset.enlarged = 'true';
  });
}

function createAppDriver(page) {
  const findControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).last();
  const findText = (text) =>
    page.getByText(text).filter({ visible: true }).first();

  async function press(name, role) {
    await findControl(name, role).click();
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  return {
    findControl,
    findText,
    press,
    expectText: (text) => expect(findText(text)).toBeVisible(),

    async launch(path = '/') {
      await page.goto(path, { timeout: 170_000 });
      await page
        .getByRole('button', { name: /^(Open menu|Back|Close)$/ })
        .first()
        .waitFor();
    },

    async openMenuEntry(name) {
      await press('Open menu');
      await press(name, 'menuitem');
    },

    /** Runs `operation(window.bendwise, argument)` in the page; see dev/browser/testHandle.ts. */
    async control(operation, argument) {
      return (await page.evaluateHandle('window.bendwise')).evaluate(
        operation,
        argument,
      );
    },

    /** Approximates the system's largest text size, which a browser does not apply to React Native text. */
    async captureWithLargeText(name) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.evaluate(enlargeText);
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: `screenshots/${name}.large-text.png` });
    },

    /** Writes screenshots/<name>.<width>.png at both screen sizes. */
    async capture(name) {
      for (const size of SCREEN_SIZES) {
        await page.setViewportSize(size);
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({
          path: `screenshots/${name}.${size.width}.png`,
        });
      }
    },
  };
}

/** Provides `app`, launched with empty storage. A console error or warning fails the test. */
export const test = base.extend({
  /** Patterns of the messages that a test provokes on purpose. */
  expectedMessage: [/$^/, { option: true }],

  app: async ({ page, expectedMessage }, runTest) => {
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()))
        messages.push(message.text());
    });
    // Fast Refresh would reload the app when a file changes during the run.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    await page.addInitScript(() =>
      localStorage.setItem('simulatedSpeedKmh', '0'),
    );

    const app = createAppDriver(page);
    await app.launch();
    await runTest(app);
    expect(
      messages.filter((message) => !expectedMessage.test(message)),
    ).toEqual([]);
  },
});
