import { join } from 'node:path';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { buildSteadyFixes, START_MS } from '../builders/buildFixes';
import { buildGpx, buildTrk } from '../builders/buildGpx';
import { buildRoute } from '../builders/buildRoute';
import { loadInPhoneRuntime } from './loadInPhoneRuntime';

// Only the fake map and video player import it.
jest.mock('react-native', () => ({}));

const NAME = 'Col de la Forêt';

let phone;

beforeAll(async () => {
  phone = await loadInPhoneRuntime(join(__dirname, 'phoneEntry.ts'));
});

describe('the runtime', () => {
  test.each([
    'globalThis.Buffer',
    'globalThis.document',
    '[].toSorted',
    '[].values().map',
  ])('has no %s', (expression) => {
    expect(phone.evaluateExpression(expression)).toBeUndefined();
  });

  test('has a TextDecoder for UTF-8 only', () => {
    expect(() => phone.evaluateExpression("new TextDecoder('latin1')")).toThrow(
      /encoding/,
    );
  });
});

test.each([
  ['UTF-8', 'utf8', ''],
  ['UTF-16', 'utf16le', '\uFEFF'],
  ['ISO-8859-1', 'latin1', ''],
])('reads a GPX file in %s', async (label, encoding, byteOrderMark) => {
  const text = byteOrderMark + buildGpx(buildTrk({ name: NAME }), label);
  const { tracks } = await phone.readGpxBytes(Buffer.from(text, encoding));
  expect(tracks[0].name).toBe(NAME);
});

test('writes a GPX file', () => {
  expect(phone.writeRouteGpx(buildRoute({ name: NAME }), 'track')).toContain(
    `<name>${NAME}</name>`,
  );
});

test('decodes the link that it encoded', () => {
  const route = buildRoute({ name: `${NAME} 🏍` });
  const payload = phone.encodeRouteLink(phone.toSharedRoute(route));
  expect(phone.decodeRouteLink(payload, route.createdAt)).toMatchObject({
    status: 'valid',
    route: { name: route.name },
  });
});

test('selects plural forms', () => {
  const { t } = phone.createI18n();
  expect(t('recording.limit.warning', { count: 1 })).toMatch(/^1 minute /);
  expect(t('recording.limit.warning', { count: 5 })).toMatch(/^5 minutes /);
});

test('formats a local time', () => {
  const time = phone.toDriveLocalTime('2026-09-20T23:30:00Z', 120);
  expect(time.format('D MMM HH:mm')).toBe('21 Sep 01:30');
});

test('looks up the geoid height', () => {
  expect(phone.ellipsoidToEgm96(46.5286, 10.4531, 2808.4)).toBeCloseTo(
    2758,
    -1,
  );
});

test('draws a chart path', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];
  const layout = { width: 100, height: 50, minYSpan: 1 };
  expect(phone.createProfileGeometry(points, layout).linePath).toMatch(/^M\d/);
});

test('generates a route through the store and saves it', async () => {
  const app = await phone.startPhoneApp(createFakeAdapters());
  const route = await app.generateRoute(25);
  await app.services.routeRepository.saveRoute(route, 'free');
  const savedRoute = await app.services.routeRepository.findRoute(route.id);
  expect(savedRoute.distanceM / 25_000).toBeCloseTo(1, 0);
});

test('records a drive', async () => {
  const clock = createFakeClock(() => START_MS);
  const adapters = createFakeAdapters({ clock });
  const { services } = await phone.startPhoneApp(adapters);
  await services.recorder.start(null);
  clock.advance(50_000);
  await adapters.location.deliverFixes(buildSteadyFixes(0, 50));
  const driveId = await services.recorder.finish();
  const drive = await services.driveRepository.findDrive(driveId);
  expect(drive.distanceM).toBeCloseTo(1000, -2);
});
