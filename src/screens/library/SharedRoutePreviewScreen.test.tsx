import { act, fireEvent, screen } from '@testing-library/react-native';

import { encodePayload } from 'domain/sharing/linkPayload';

import { VERSION_ONE_PAYLOAD } from '../../../test/fixtures/versionOneLink';
import { press, renderApp } from '../../../test/renderApp';
import {
  buildNumberedRoutes,
  createAdaptersWithRoutes,
} from '../../../test/renderLibrary';

const LINK_URL = `bendwise://r#${VERSION_ONE_PAYLOAD}`;

async function receiveUrl(url, savedRouteCount = 0) {
  const adapters = await createAdaptersWithRoutes(
    buildNumberedRoutes(savedRouteCount),
  );
  const app = await renderApp({ adapters });
  await act(async () => adapters.links.emitUrl(url));
  return app;
}

describe('an incoming URL', () => {
  it('opens a link while the app is running', async () => {
    await receiveUrl(LINK_URL);
    expect(await screen.findByText('Transfăgărășan 🏍️')).toBeVisible();
  });

  it.each([
    ['a cut payload', LINK_URL.slice(0, -4)],
    ['no payload', 'bendwise://r'],
  ])('is called damaged when it has %s', async (_description, url) => {
    await receiveUrl(url);
    expect(await screen.findByText('This link is damaged')).toBeVisible();
  });

  it('closes an open sheet, which belongs to the previous screen', async () => {
    const { adapters } = await receiveUrl(LINK_URL);
    await press('Share link');
    await act(async () => adapters.links.emitUrl('bendwise://r#cut'));
    expect(screen.queryByText('Copy link')).toBeNull();
  });

  it('opens a link whose # a chat app has escaped', async () => {
    await receiveUrl(LINK_URL.replace('#', '%23'));
    expect(await screen.findByText('Transfăgărășan 🏍️')).toBeVisible();
  });

  it('asks for an update when it has a newer format', async () => {
    await receiveUrl(`bendwise://r#${encodePayload(2, {})}`);
    expect(
      await screen.findByText('This link needs a newer Bendwise'),
    ).toBeVisible();
  });

  it('replaces the link that is already open', async () => {
    const { adapters } = await receiveUrl('bendwise://r#cut');
    await act(async () => adapters.links.emitUrl(LINK_URL));
    expect(await screen.findByText('Transfăgărășan 🏍️')).toBeVisible();
  });

  it.each(['content://example/item/r', 'file:///Inbox/ride.gpx'])(
    'passes %s to GPX import',
    async (url) => {
      await receiveUrl(url);
      expect(
        await screen.findByText('GPX files are part of Pro'),
      ).toBeOnTheScreen();
    },
  );

  it('opens no screen when it is not a route link', async () => {
    await receiveUrl('bendwise://');
    expect(screen.getByRole('button', { name: 'Open menu' })).toBeVisible();
  });
});

describe('Save to Library', () => {
  it('makes one route from a double tap', async () => {
    const { services } = await receiveUrl(LINK_URL);
    const button = await screen.findByRole('button', {
      name: 'Save to Library',
    });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Open in Library');
    expect(await services.routeRepository.listRoutes()).toHaveLength(1);
  });

  it('is not offered again when a saved link is reopened', async () => {
    const { adapters } = await receiveUrl(LINK_URL);
    await press('Save to Library');
    await press('Back');
    await act(async () => adapters.links.emitUrl(LINK_URL));
    await press('Open in Library');
    expect(
      await screen.findByRole('button', { name: 'Rename route' }),
    ).toBeVisible();
  });

  it('reports a failed write and can be tried again', async () => {
    const { adapters } = await receiveUrl(LINK_URL);
    adapters.databaseFile.controls.isDiskFull = true;
    await press('Save to Library');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    adapters.databaseFile.controls.isDiskFull = false;
    await press('Save to Library');
    expect(await screen.findByText('Open in Library')).toBeVisible();
  });
});

describe('the free limit', () => {
  it('allows the tenth route', async () => {
    await receiveUrl(LINK_URL, 9);
    await press('Save to Library');
    expect(await screen.findByText('Saved to your Library')).toBeOnTheScreen();
  });

  it.each([10, 11])(
    'shows the Pro prompt with %i routes saved, and saves nothing',
    async (routeCount) => {
      const { services } = await receiveUrl(LINK_URL, routeCount);
      await press('Save to Library');
      expect(
        await screen.findByText('The free plan keeps 10 routes'),
      ).toBeOnTheScreen();
      expect(await services.routeRepository.listRoutes()).toHaveLength(
        routeCount,
      );
    },
  );

  it('keeps the unsaved route through a purchase', async () => {
    const { services } = await receiveUrl(LINK_URL, 10);
    await press('Save to Library');
    await press('See Pro plans');
    await press(/^Continue with/);
    await press('Save to Library');
    await screen.findByText('Open in Library');
    expect(await services.routeRepository.listRoutes()).toHaveLength(11);
  });
});
