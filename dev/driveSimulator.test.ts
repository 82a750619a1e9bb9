import { offsetCoordinate } from 'domain/geometry/geodesy';

import { ORIGIN } from '../test/builders/buildFixes';
import { setUpRecording } from '../test/setUpRecording';
import { createDriveSimulator } from './driveSimulator';

afterEach(() => jest.useRealTimers());

test('waits for a recording, then drives the whole line at the chosen speed and parks', async () => {
  const { recorder, location, clock, readDrive } = setUpRecording();
  await recorder.restore();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const simulator = createDriveSimulator({ location, clock });
  simulator.start({
    line: [ORIGIN, offsetCoordinate(ORIGIN, 0, 2000)],
    speedMs: 20,
    timeFactor: 30,
  });
  await jest.advanceTimersByTimeAsync(5000);

  await recorder.start(null);
  await jest.advanceTimersByTimeAsync(5000);
  simulator.stop();
  await recorder.finish();

  expect(await readDrive()).toMatchObject({
    distanceM: expect.closeTo(2000, 0),
    movingS: 100,
  });
});
