import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRoute } from '../../../test/builders/buildRoute';
import { VERSION_ONE_PAYLOAD } from '../../../test/fixtures/versionOneLink';
import { openMenuEntry, press, renderApp } from '../../../test/renderApp';
import {
  buildNumberedRoutes,
  createAdaptersWithRoutes,
  renderLibrary,
} from '../../../test/renderLibrary';

async function deleteThroughMenu(name) {
  await press(`More actions for ${name}`);
  await press('Delete');
}

async function searchRoutes(query) {
  const input = await screen.findByLabelText('Search your routes');
  await act(async () => fireEvent.changeText(input, query));
}

describe('the list', () => {
  it('invites the user to plan when it is empty', async () => {
    await renderLibrary([]);
    expect(
      await screen.findByText('No saved routes yet – plan one'),
    ).toBeVisible();
    await press('Plan a route');
    expect(
      await screen.findByRole('button', { name: /^Generate/ }),
    ).toBeVisible();
  });

  it('shows the name, distance, time and date of a route', async () => {
    await renderLibrary([
      buildRoute({ distanceM: 62_000, createdAt: '2026-09-20T11:30:00.000Z' }),
    ]);
    expect(await screen.findByText('Valley run')).toBeVisible();
    expect(screen.getByText('62 km · 15 min')).toBeVisible();
    expect(screen.getByText('20 Sep 2026 · Planned')).toBeVisible();
  });

  it('reports a failed read instead of looking empty, and retries', async () => {
    const adapters = await createAdaptersWithRoutes([buildRoute()]);
    await renderApp({ adapters });
    adapters.databaseFile.controls.isReadFailing = true;
    await openMenuEntry('Library');
    expect(
      await screen.findByText('Your Library could not be opened'),
    ).toBeVisible();
    adapters.databaseFile.controls.isReadFailing = false;
    await press('Try again');
    expect(await screen.findByText('Valley run')).toBeVisible();
  });
});

describe('search', () => {
  it('ignores case and accents', async () => {
    await renderLibrary([
      buildRoute(),
      buildRoute({ id: 'pass', name: 'Transfăgărășan' }),
    ]);
    await searchRoutes('FAGARA');
    expect(screen.getByText('Transfăgărășan')).toBeVisible();
    expect(screen.queryByText('Valley run')).toBeNull();
  });

  it('offers all routes when none matches', async () => {
    await renderLibrary([buildRoute()]);
    await searchRoutes('stelvio');
    await press('Show all routes');
    expect(screen.getByText('Valley run')).toBeVisible();
  });
});

describe('deleting', () => {
  it('works without a swipe', async () => {
    await renderLibrary([buildRoute()]);
    await deleteThroughMenu('Valley run');
    expect(
      await screen.findByText('No saved routes yet – plan one'),
    ).toBeVisible();
  });

  it('can be undone by a free user who is over the limit', async () => {
    await renderLibrary(buildNumberedRoutes(12));
    await deleteThroughMenu('Route 12');
    await screen.findByText('11 saved routes');
    await press('Undo');
    expect(await screen.findByText('12 saved routes')).toBeVisible();
  });

  it('keeps the route and says so when the write fails', async () => {
    const { adapters } = await renderLibrary([buildRoute()]);
    adapters.databaseFile.controls.isDiskFull = true;
    await deleteThroughMenu('Valley run');
    expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Valley run')).toBeVisible();
  });

  it('offers a failed Undo again', async () => {
    const { adapters } = await renderLibrary([buildRoute()]);
    await deleteThroughMenu('Valley run');
    adapters.databaseFile.controls.isDiskFull = true;
    await press('Undo');
    adapters.databaseFile.controls.isDiskFull = false;
    await press('Try again');
    expect(await screen.findByText('Valley run')).toBeVisible();
  });
});

describe('Paste link', () => {
  const message = `Try this: https://bendwise.example/r/#${VERSION_ONE_PAYLOAD}.`;

  it('opens the link on the clipboard', async () => {
    const { adapters } = await renderLibrary([]);
    adapters.links.controls.clipboardText = message;
    await press('Paste link');
    expect(await screen.findByText('Transfăgărășan 🏍️')).toBeVisible();
  });

  it('says so beside the field when the text is no route link', async () => {
    await renderLibrary([]);
    await press('Paste link');
    fireEvent.changeText(await screen.findByLabelText('Route link'), 'hello');
    await press('Open route');
    expect(
      screen.getByText('That is not a Bendwise route link.'),
    ).toBeOnTheScreen();
  });

  it('asks for a link when the clipboard has none', async () => {
    await renderLibrary([]);
    await press('Paste link');
    fireEvent.changeText(await screen.findByLabelText('Route link'), message);
    await press('Open route');
    expect(await screen.findByText('Transfăgărășan 🏍️')).toBeVisible();
  });
});

it('gains an eleventh planned route after a purchase from the Pro prompt', async () => {
  await renderLibrary(buildNumberedRoutes(10));
  await openMenuEntry('Plan');
  await press(/^Generate/);
  await press('Save');
  await press('See Pro plans');
  await press(/^Continue with/);
  await press('Save');
  await screen.findByRole('button', { name: 'Saved' });
  await press('Back');
  await openMenuEntry('Library');
  expect(await screen.findByText('11 saved routes')).toBeVisible();
});
