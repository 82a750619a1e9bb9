import { fireEvent, screen } from '@testing-library/react-native';

import { measureDistanceM } from 'domain/geometry/geodesy';
import { extractLinkPayload } from 'domain/sharing/linkUrl';
import { decodeRouteLink } from 'domain/sharing/routeLink';

import {
  buildRoute,
  buildWindingLine,
} from '../../../test/builders/buildRoute';
import { press } from '../../../test/renderApp';
import { renderLibrary } from '../../../test/renderLibrary';

async function openRouteDetail(route = buildRoute()) {
  const { adapters } = await renderLibrary([route]);
  await press(/^Valley run,/);
  return adapters;
}

async function submitName(name) {
  await press('Rename route');
  fireEvent.changeText(await screen.findByLabelText('Route name'), name);
  await press('Save');
}

function decodeClipboardLink({ links }) {
  const payload = extractLinkPayload(links.controls.clipboardText);
  return decodeRouteLink(payload, '2026-10-01T09:00:00.000Z').route;
}

describe('renaming', () => {
  it('shows the new name here and in the Library', async () => {
    await openRouteDetail();
    await submitName('  Sunday loop ');
    expect(
      await screen.findByRole('heading', { name: 'Sunday loop' }),
    ).toBeVisible();
    await press('Back');
    expect(
      await screen.findByRole('button', { name: /^Sunday loop,/ }),
    ).toBeVisible();
  });

  it('keeps the typed name when the write fails', async () => {
    const adapters = await openRouteDetail();
    adapters.databaseFile.controls.isDiskFull = true;
    await submitName('Sunday loop');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sunday loop')).toBeOnTheScreen();
  });
});

it('returns to the Library after a deletion, where Undo still works', async () => {
  await openRouteDetail();
  await press('Delete route');
  await screen.findByText('No saved routes yet – plan one');
  await press('Undo');
  expect(await screen.findByText('Valley run')).toBeVisible();
});

describe('sharing', () => {
  const privateRoute = buildRoute({ isStartPrivate: true });

  it('hides a private start by default', async () => {
    const adapters = await openRouteDetail(privateRoute);
    await press('Share link');
    await press('Copy link');
    const { start, distanceM } = decodeClipboardLink(adapters);
    expect(measureDistanceM(start, privateRoute.start)).toBeGreaterThan(299);
    expect(distanceM).toBeLessThan(privateRoute.distanceM - 299);
  });

  it('shares a private start when the user chooses the whole route', async () => {
    const adapters = await openRouteDetail(privateRoute);
    await press('Share link');
    await press(/^Whole route/, 'radio');
    await press('Copy link');
    expect(decodeClipboardLink(adapters).start).toEqual(privateRoute.start);
  });

  it('does not ask about a public start', async () => {
    await openRouteDetail();
    await press('Share link');
    await screen.findByText('Copy link');
    expect(screen.queryByText('Hide where it starts')).toBeNull();
  });

  it('warns when a route is too short to hide its start', async () => {
    await openRouteDetail(
      buildRoute({ isStartPrivate: true, segments: [buildWindingLine(5)] }),
    );
    await press('Share link');
    expect(await screen.findByText(/too close to its start/)).toBeOnTheScreen();
  });

  it('reports a share sheet that fails to open', async () => {
    const adapters = await openRouteDetail();
    adapters.links.controls.isFailing = true;
    await press('Share link');
    await press('Send link');
    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });
});
