import { expect } from '@playwright/test';

export async function generateRoute(app) {
  await app.press(/^Generate/);
  await expect(app.findControl('Start recording')).toBeVisible({
    timeout: 90_000,
  });
}

/** Presses options of the development panel, given as [name, role]. */
export async function setPanelOptions(app, ...options) {
  await app.press('Open the development panel');
  for (const [name, role] of options) await app.press(name, role);
  await app.press('Close');
}

export function startSimulatedGps(app, timeFactor) {
  return setPanelOptions(
    app,
    ['70 km/h', 'radio'],
    [`×${timeFactor}`, 'radio'],
  );
}

export async function stopRecording(app) {
  await app.press('Stop');
  await app.press('Stop and save');
  await app.expectText('Top speed');
}

/** Checks that the Pro prompt names the limit, and declines it. */
export async function declineProPrompt(app, expectedTitle) {
  await app.expectText(expectedTitle);
  await app.press('Not now');
}
