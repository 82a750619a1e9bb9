import { act, screen } from '@testing-library/react-native';

import { storageApi } from 'store/queries/storageApi';

import { loadSampleDrives } from '../../dev/sampleDrives';
import { buildRoute } from '../builders/buildRoute';
import { openMenuEntry, press, renderApp } from '../renderApp';

const METRIC_FIGURE = /\d\s?(km|km\/h|m)\b/;

async function renderWithData() {
  const app = await renderApp({ isPro: true });
  await app.services.routeRepository.saveRoute(
    buildRoute({ distanceM: 80_467 }),
    'pro',
  );
  await loadSampleDrives(app.services);
  await act(
    async () =>
      void app.store.dispatch(
        storageApi.util.invalidateTags(['Routes', 'Drives']),
      ),
  );
  return app;
}

async function chooseUnits(distanceUnit, speedUnit) {
  await openMenuEntry('Settings');
  await press(distanceUnit, 'radio');
  await press(speedUnit, 'radio');
}

test('after switching to miles no screen shows a metric figure', async () => {
  await renderWithData();
  await chooseUnits('Miles', 'mph');

  const expectedTexts = {
    'Road Book': /Isle of Man · 1[34] mi/,
    Plan: /^37\s+mi$/,
    Library: /50 mi/,
    Record: /^mph$/i,
    Drives: /\d mi · .* ft/,
    Stats: /\d mph/,
  };
  for (const [entry, expectedText] of Object.entries(expectedTexts)) {
    await openMenuEntry(entry);
    await screen.findAllByText(expectedText, { includeHiddenElements: true });
    expect(
      screen.queryAllByText(METRIC_FIGURE, { includeHiddenElements: true }),
    ).toHaveLength(0);
  }
});

test('switching to miles and back leaves the stored values unchanged', async () => {
  const { services } = await renderWithData();
  const readRows = () =>
    Promise.all(
      ['routes', 'drives'].map((table) =>
        services.database.query(`SELECT * FROM ${table}`),
      ),
    );
  const expectedRows = await readRows();

  await chooseUnits('Miles', 'mph');
  await chooseUnits('Kilometres', 'km/h');

  expect(await readRows()).toEqual(expectedRows);
});
