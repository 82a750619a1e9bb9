import { screen } from '@testing-library/react-native';

import { projectOntoEdge } from 'domain/geometry/geodesy';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { buildRoadLine } from '../builders/buildRoadLine';
import { buildRoute } from '../builders/buildRoute';
import { getMapProps, openMenuEntry, press, renderApp } from '../renderApp';
import { renderLibrary } from '../renderLibrary';

const ROUTE = buildRoute({
  name: 'Transfăgărășan 🏍️',
  segments: [buildRoadLine(62)],
  distanceM: 62_000,
  durationS: 4680,
});

function getDrawnLine() {
  return getMapProps().lines.flatMap(({ coordinates }) => coordinates);
}

function isNearLine(position, line) {
  return line
    .slice(1)
    .some(
      (to, index) => projectOntoEdge(position, line[index], to).distanceM < 15,
    );
}

it('opens a shared route on a second device with the same map and figures, and saves it there', async () => {
  const sender = await renderLibrary([ROUTE]);
  await press(/^Transfăgărășan/);
  await screen.findByText('Start recording');
  const sentLine = getDrawnLine();
  await press('Share link');
  await press('Send link');
  const [message] = sender.adapters.links.controls.sharedTexts;
  screen.unmount();

  const adapters = createFakeAdapters();
  adapters.links.controls.launchUrl = message.match(/https:\S+/)[0];
  await renderApp({ adapters });

  expect(await screen.findByText(ROUTE.name)).toBeVisible();
  expect(screen.getByLabelText('Distance: 62 km')).toBeVisible();
  expect(screen.getByLabelText(/drive time: 1:18 h/)).toBeVisible();
  const receivedLine = getDrawnLine();
  expect(sentLine.length).toBeGreaterThan(500);
  expect(
    sentLine.filter((vertex) => !isNearLine(vertex, receivedLine)),
  ).toEqual([]);

  await press('Save to Library');
  await press('Back');
  await openMenuEntry('Library');
  expect(await screen.findByText(ROUTE.name)).toBeVisible();
  expect(screen.getByText('62 km · 1 h 18 min')).toBeVisible();
});
