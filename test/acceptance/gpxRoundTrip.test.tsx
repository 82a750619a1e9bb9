import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { buildFix, buildSteadyFixes, START_MS } from '../builders/buildFixes';
import { buildRoute, buildWindingLine } from '../builders/buildRoute';
import { openMenuEntry, press, renderApp } from '../renderApp';
import { renderLibrary } from '../renderLibrary';

/** Records one drive, with a pause between consecutive lists of fixes. */
async function recordDrive({ adapters, services: { recorder } }, fixLists) {
  const advanceTo = ({ t }) =>
    adapters.clock.advance(t - adapters.clock.getTime());
  await act(async () => {
    for (const [index, fixes] of fixLists.entries()) {
      if (index > 0) await recorder.pause();
      advanceTo(fixes[0]);
      await (index === 0 ? recorder.start(null) : recorder.resume());
      advanceTo(fixes.at(-1));
      await adapters.location.deliverFixes(fixes);
    }
    await recorder.finish();
  });
}

/** Imports the last export from the Library and returns the saved route. */
async function importLastExport({ adapters, services }) {
  const { controls } = adapters.gpxFiles;
  controls.fileToPick = controls.exportedFiles.at(-1);
  await press('Import GPX');
  await press('Save to Library');
  await screen.findByRole('button', { name: 'Rename route' });
  const routes = await services.routeRepository.listRoutes();
  return routes.find(({ source }) => source === 'gpx');
}

/** Ten minutes at `northM`, with the position alternating by 3 m. */
function buildParkedFixes(fromS, northM) {
  return Array.from({ length: 600 }, (_, index) =>
    buildFix(fromS + index, northM + 3 * (index % 2), { speedMs: 0, accM: 8 }),
  );
}

it.each([
  ['a continuous drive', [buildSteadyFixes(0, 200)]],
  [
    'a drive with a pause and a long stop with GPS drift',
    [
      [
        ...buildSteadyFixes(0, 50),
        ...buildParkedFixes(51, 1000),
        ...buildSteadyFixes(651, 701, { startM: 1000 }),
      ],
      buildSteadyFixes(4000, 4100, { startM: 12_000 }),
    ],
  ],
])(
  'imports the export of %s as a route of the same distance',
  async (_description, fixLists) => {
    const adapters = createFakeAdapters({
      clock: createFakeClock(() => START_MS),
    });
    const app = await renderApp({ adapters, isPro: true });
    await recordDrive(app, fixLists);
    const [drive] = await app.services.database.query(
      'SELECT name, distance_m AS distanceM FROM drives',
    );

    await openMenuEntry('Drives');
    await press(new RegExp(`^${drive.name}`));
    await press('More actions');
    await press(/^Export GPX/);
    await press('Back');
    await openMenuEntry('Library');
    const route = await importLastExport(app);

    expect(drive.distanceM).toBeCloseTo(4000, -2);
    expect(Math.abs(route.distanceM / drive.distanceM - 1)).toBeLessThan(0.01);
    expect(
      adapters.gpxFiles.controls.exportedFiles[0].content.match(/<trkseg>/g),
    ).toHaveLength(fixLists.length);
  },
);

describe('exporting a saved route', () => {
  const line = buildWindingLine();
  const savedRoute = buildRoute({
    name: 'Furka & Grimsel / 2',
    segments: [line.slice(0, 100), line.slice(300)],
  });

  async function pressExport(isPro = true) {
    const app = await renderLibrary([savedRoute], { isPro });
    await press(/^Furka & Grimsel/);
    await press('Export GPX');
    return app;
  }

  it.each([
    ['As a route', '<rte>'],
    ['As a track', '<trk>'],
  ])('keeps its name and distance across a gap: %s', async (option, tag) => {
    const app = await pressExport();
    await press(new RegExp(`^${option}`));
    await press('Back');
    const route = await importLastExport(app);

    expect(app.adapters.gpxFiles.controls.exportedFiles).toEqual([
      {
        fileName: 'Furka & Grimsel 2.gpx',
        content: expect.stringContaining(tag),
      },
    ]);
    expect(route.name).toBe(savedRoute.name);
    expect(Math.abs(route.distanceM / savedRoute.distanceM - 1)).toBeLessThan(
      0.01,
    );
  });

  it('shows a failure to write the file', async () => {
    const { adapters } = await pressExport();
    adapters.gpxFiles.controls.isSharingFailing = true;
    await press(/^As a route/);
    expect(
      await screen.findByText(/^The GPX file could not be made/),
    ).toBeOnTheScreen();
  });

  it('shows a free user the Pro prompt', async () => {
    await pressExport(false);
    expect(
      await screen.findByText('GPX files are part of Pro'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('As a route')).toBeNull();
  });
});
