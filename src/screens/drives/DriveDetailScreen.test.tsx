import { fireEvent, screen } from '@testing-library/react-native';

import { measureDistanceM } from 'domain/geometry/geodesy';

import { createSyntheticSamples } from '../../../dev/syntheticTrack';
import { buildStraightTrack } from '../../../test/builders/buildFinishedDrive';
import { getMapProps, press } from '../../../test/renderApp';
import { openFirstDrive, renderWithDrives } from '../../../test/renderDrives';

const NOTE = { kind: 'note', text: 'Coffee stop' } as const;
const PHOTO = { kind: 'photo', uri: 'file:///cache/a1.jpg' } as const;
const VIDEO = { kind: 'video', uri: 'file:///cache/b2.mp4' } as const;

async function openDrive(history = {}) {
  const app = await renderWithDrives(history);
  await openFirstDrive();
  return app;
}

async function chooseAction(name) {
  await press('More actions');
  await press(name);
}

describe('Drive Detail', () => {
  test('shows the times and figures of the drive', async () => {
    await openDrive();

    expect(
      screen.getByText('Sun 20 Sep 2026 · 09:12 to 10:49'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Top speed: 96 km/h')).toBeOnTheScreen();
    expect(screen.getByText('910 m climbed')).toBeOnTheScreen();
  });

  test('the cursor of a chart moves a marker on the map and reads both charts', async () => {
    await openDrive();

    fireEvent(
      screen.getByRole('adjustable', { name: 'Speed' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );

    const marker = getMapProps().markers.find(
      ({ label }) => label === 'Selected point',
    );
    expect(
      measureDistanceM(marker.coordinate, buildStraightTrack(6)[5]),
    ).toBeLessThan(1);
    expect(screen.getByText('105 m at 0.1 km')).toBeOnTheScreen();
    expect(screen.getByText('72 km/h at 0.1 km')).toBeOnTheScreen();
  });

  test('a long drive with pauses passes at most 2,000 points to the map', async () => {
    const points = createSyntheticSamples({
      seed: 1,
      start: { lat: 46, lng: 10 },
      startMs: 0,
      distanceM: 600_000,
      reliefM: 900,
      sampleSec: 5,
    }).map((sample, index) => ({
      ...sample,
      segmentIndex: Math.floor(index / 1000),
    }));

    await openDrive({ drives: [{ distanceM: 600_000 }], points });

    const { lines, markers } = getMapProps();
    expect(
      lines.flatMap((line) => line.coordinates).length + markers.length,
    ).toBeLessThanOrEqual(2000);
  });

  test('a drive without heights has only the speed chart', async () => {
    await openDrive({
      points: buildStraightTrack(101).map((point) => ({
        ...point,
        altM: null,
      })),
    });

    expect(
      screen.getByText('The phone reported no heights on this drive.'),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('adjustable')).toHaveLength(1);
  });

  test('a drive without points still shows its memory, and cannot be driven again', async () => {
    await openDrive({
      drives: [{ distanceM: 0 }],
      points: [],
      memories: [NOTE],
    });

    expect(screen.getByText('No track was recorded')).toBeOnTheScreen();
    expect(screen.getByText('Coffee stop')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Drive this again' }),
    ).toBeNull();
  });

  test('a new name shows in the timeline', async () => {
    await openDrive();
    await chooseAction(/Rename/);
    fireEvent.changeText(screen.getByLabelText('Name'), ' Col d’Izoard ');

    await press('Save');
    await press('Back');

    expect(
      await screen.findByRole('button', { name: /^Col d’Izoard, / }),
    ).toBeOnTheScreen();
  });

  test('deleting a drive deletes its memories and their files', async () => {
    const { services } = await openDrive({ memories: [PHOTO, NOTE] });
    await chooseAction(/Delete drive/);

    await press('Delete');

    expect(await screen.findByText('No drives yet')).toBeOnTheScreen();
    expect(await services.memoryRepository.countMemories()).toBe(0);
    expect(await services.mediaStore.listFileNames()).toEqual([]);
  });

  test('a failed deletion is reported and keeps the media', async () => {
    const { adapters } = await openDrive({ memories: [PHOTO] });
    await chooseAction(/Delete drive/);
    adapters.databaseFile.controls.isDiskFull = true;

    await press('Delete');

    expect(
      await screen.findByText('The drive could not be deleted. Try again.'),
    ).toBeOnTheScreen();
    expect(await adapters.mediaStore.listFileNames()).toEqual(['a1.jpg']);
  });

  test('"Drive this again" records along the track of the drive', async () => {
    const { store } = await openDrive();

    await press('Drive this again');

    expect(store.getState().recording.plannedRoute).toMatchObject({
      source: 'drive',
      distanceM: 2000,
    });
  });

  test('GPX export shows the Pro prompt to a free user', async () => {
    await openDrive();

    await chooseAction(/Export GPX/);

    expect(
      await screen.findByText('GPX files are part of Pro'),
    ).toBeOnTheScreen();
  });
});

describe('the memory viewer', () => {
  test('opens from a pin and steps from a photo to a video', async () => {
    await openDrive({ memories: [PHOTO, VIDEO] });

    fireEvent.press(screen.getByLabelText('Photo at 1.2 km'));
    expect(
      (await screen.findByRole('img', { name: 'Photo' })).props.source,
    ).toEqual({ uri: 'file:///documents/memories/a1.jpg' });

    await press('Next');
    expect(
      screen.getByText('file:///documents/memories/b2.mp4'),
    ).toBeOnTheScreen();
  });

  test('opens a photo after the media directory has moved', async () => {
    const { adapters } = await renderWithDrives({ memories: [PHOTO] });
    adapters.mediaStore.controls.directoryUri = 'file:///B/';
    await openFirstDrive();

    await press(/^Photo, /);

    expect(
      (await screen.findByRole('img', { name: 'Photo' })).props.source,
    ).toEqual({ uri: 'file:///B/a1.jpg' });
  });

  test('says when a file is missing', async () => {
    const { adapters } = await renderWithDrives({ memories: [PHOTO] });
    await adapters.mediaStore.deleteAllFiles();
    await openFirstDrive();

    await press(/^Photo, /);

    expect(
      await screen.findByText('This file cannot be opened'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['note', NOTE, 'Edit note', 'Note'],
    ['caption', PHOTO, 'Add a caption', 'Caption'],
  ])('saves an edited %s', async (_name, content, editLabel, fieldLabel) => {
    await openDrive({ memories: [content] });
    await press(/^(Note|Photo), /);
    await press(editLabel);
    fireEvent.changeText(screen.getByLabelText(fieldLabel), 'Summit café');

    await press('Save');
    await press('Back');

    expect(
      await screen.findByRole('button', { name: /, Summit café, / }),
    ).toBeOnTheScreen();
  });

  test('deletes a memory with its pin and file', async () => {
    const { adapters } = await openDrive({ memories: [PHOTO] });
    await press(/^Photo, /);
    await press('Delete memory');

    await press('Delete');

    await screen.findByRole('button', { name: 'More actions' });
    expect(screen.queryByLabelText('Photo at 1.2 km')).toBeNull();
    expect(await adapters.mediaStore.listFileNames()).toEqual([]);
  });
});
