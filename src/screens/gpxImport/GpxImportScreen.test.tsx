import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { verifyEntitlement } from 'store/actions/entitlementActions';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import {
  buildGpx,
  buildPoints,
  buildTrk,
  NORTHWARD_POSITIONS,
} from '../../../test/builders/buildGpx';
import { getMapProps, press, renderApp } from '../../../test/renderApp';
import { renderLibrary } from '../../../test/renderLibrary';

const INBOX_URI = 'file:///Documents/Inbox/Coast%20road.gpx';
const TOUR_GPX = buildGpx(
  ['Day 1', 'Day 2', 'Day 3'].map((name) => buildTrk({ name })).join(''),
);

async function pickFile(file, options = { isPro: true }) {
  const app = await renderLibrary([], options);
  app.adapters.gpxFiles.controls.fileToPick = file && {
    fileName: 'Tour.gpx',
    content: buildGpx(),
    ...file,
  };
  await press('Import GPX');
  return app;
}

async function openWithApp({ adapters }, content, uri = INBOX_URI) {
  adapters.gpxFiles.controls.filesByUri.set(uri, { fileName: '', content });
  await act(async () => adapters.links.emitUrl(uri));
}

async function listSavedNames({ services }) {
  return (await services.routeRepository.listRoutes()).map(({ name }) => name);
}

const countCopies = ({ adapters }) =>
  adapters.gpxFiles.controls.filesByUri.size;

async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('a file with one ride', () => {
  it('is previewed on the map under the name of its file', async () => {
    await pickFile({});
    expect(
      await screen.findByRole('heading', { name: 'Tour' }),
    ).toBeOnTheScreen();
    expect(getMapProps().lines.at(-1).coordinates).toEqual([
      { lat: 46, lng: 10 },
      { lat: 46.01, lng: 10 },
    ]);
  });

  it('is saved once by a double tap', async () => {
    const app = await pickFile({});
    await pressTwice('Save to Library');
    await screen.findByRole('button', { name: 'Rename route' });
    expect(await listSavedNames(app)).toEqual(['Tour']);
  });

  it('has its temporary copy deleted once it is read', async () => {
    const app = await pickFile({});
    await screen.findByText('From a GPX file');
    expect(countCopies(app)).toBe(0);
  });
});

describe('a file with several rides', () => {
  it('saves the chosen ones once, in the order of the file', async () => {
    const app = await pickFile({ content: TOUR_GPX });
    await press(/^Day 2/, 'checkbox');
    await pressTwice('Save 2 routes');
    await screen.findByText('2 saved routes');
    expect(await listSavedNames(app)).toEqual(['Day 1', 'Day 3']);
  });

  it('cannot be saved with none chosen', async () => {
    await pickFile({ content: TOUR_GPX });
    await press('Select none');
    expect(
      screen.getByRole('button', { name: 'Choose routes to save' }),
    ).toBeDisabled();
  });

  it('keeps the choice after a failed save', async () => {
    const app = await pickFile({ content: TOUR_GPX });
    await press(/^Day 1/, 'checkbox');
    app.adapters.databaseFile.controls.isDiskFull = true;
    await press('Save 2 routes');
    await screen.findByText(/^Saved 0 of 2/);
    app.adapters.databaseFile.controls.isDiskFull = false;
    await press('Save 2 routes');
    await screen.findByText('2 saved routes');
    expect(await listSavedNames(app)).toEqual(['Day 2', 'Day 3']);
  });
});

describe('a refused file', () => {
  it.each([
    [
      'This file has only waypoints',
      { content: buildGpx(buildPoints('wpt', NORTHWARD_POSITIONS)) },
    ],
    ['This file is empty', { content: '' }],
    ['This file is incomplete', { content: buildGpx().slice(0, -30) }],
    ['This is not a GPX file', { content: new Uint8Array([0xff, 0xd8, 0xff]) }],
    ['This file is too large', { sizeBytes: 60_000_000 }],
  ])('shows "%s" and leaves no copy', async (title, file) => {
    const app = await pickFile(file);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(countCopies(app)).toBe(0);
  });

  it('can be replaced by another', async () => {
    const { adapters } = await pickFile({ content: '' });
    adapters.gpxFiles.controls.fileToPick = {
      fileName: 'Second.gpx',
      content: buildGpx(),
    };
    await press('Choose another file');
    expect(
      await screen.findByRole('heading', { name: 'Second' }),
    ).toBeOnTheScreen();
  });
});

it('stays on the Library when the picker is cancelled', async () => {
  await pickFile(null);
  expect(screen.getByText('No saved routes yet – plan one')).toBeOnTheScreen();
});

it('returns to the Library and deletes the copy on Cancel', async () => {
  const app = await renderLibrary([], { isPro: true });
  jest
    .spyOn(app.adapters.gpxFiles, 'readBytes')
    .mockReturnValue(new Promise(() => {}));
  await openWithApp(app, buildGpx());
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  await press('Cancel');
  expect(screen.getByText('No saved routes yet – plan one')).toBeOnTheScreen();
  expect(countCopies(app)).toBe(0);
});

describe('"Open with"', () => {
  it('imports a content URI without an extension on a cold start', async () => {
    const uri = 'content://example/item/1';
    const adapters = createFakeAdapters();
    adapters.gpxFiles.controls.filesByUri.set(uri, {
      fileName: '',
      content: buildGpx(),
    });
    adapters.links.controls.launchUrl = uri;
    await renderApp({ adapters, isPro: true });
    expect(
      await screen.findByRole('heading', { name: 'Imported route' }),
    ).toBeOnTheScreen();
  });

  it('reads a new copy that has the URI of a refused one', async () => {
    const app = await renderApp({ isPro: true });
    await openWithApp(app, '');
    await screen.findByText('This file is empty');
    await openWithApp(app, buildGpx());
    expect(
      await screen.findByRole('heading', { name: 'Coast road' }),
    ).toBeOnTheScreen();
  });
});

describe('a free user', () => {
  it('gets the Pro prompt in place of the picker', async () => {
    const app = await pickFile({}, { isPro: false });
    expect(
      await screen.findByText('GPX files are part of Pro'),
    ).toBeOnTheScreen();
    expect(countCopies(app)).toBe(0);
  });

  it('has an opened file read only after upgrading', async () => {
    const app = await renderApp();
    const readBytes = jest.spyOn(app.adapters.gpxFiles, 'readBytes');
    await openWithApp(app, buildGpx());
    await screen.findByText('GPX files are part of Pro');
    expect(readBytes).not.toHaveBeenCalled();

    await app.adapters.billing.setOwnedPlan('lifetime');
    await act(() => app.store.dispatch(verifyEntitlement()));
    expect(
      await screen.findByRole('heading', { name: 'Coast road' }),
    ).toBeOnTheScreen();
  });

  it("has an opened file's copy deleted on leaving", async () => {
    const app = await renderApp();
    await openWithApp(app, buildGpx());
    await press('Back');
    await waitFor(() => expect(countCopies(app)).toBe(0));
  });
});
