import { fireEvent, screen } from '@testing-library/react-native';

import { TIER_LIMITS } from 'domain/tiers/limits';

import { press, renderApp } from '../../../test/renderApp';
import { openFirstDrive, renderWithDrives } from '../../../test/renderDrives';

const FREE_LIMIT = TIER_LIMITS.free.memories;

/** Taps "Add memory" at 100 m into a finished drive. */
async function requestMemory({ memoryCount = 0, isPro = false } = {}) {
  const app = await renderWithDrives({
    memories: Array(memoryCount).fill({ kind: 'note', text: 'Earlier' }),
    isPro,
  });
  await openFirstDrive();
  fireEvent(
    screen.getByRole('adjustable', { name: 'Speed' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );
  await press('Add memory at 0.1 km');
  return {
    ...app,
    listMemories: () => app.services.memoryRepository.listMemories('drive-1'),
  };
}

async function typeNote(text) {
  await press('Write note');
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

describe('the limit', () => {
  test('a free user can add the last free memory', async () => {
    const { listMemories } = await requestMemory({
      memoryCount: FREE_LIMIT - 1,
    });
    await screen.findByText(/1 of 20 free memories left/);

    await press('Great view');

    expect(await listMemories()).toHaveLength(FREE_LIMIT);
  });

  test.each([FREE_LIMIT, FREE_LIMIT + 1])(
    'with %i memories the Pro prompt comes before any input',
    async (memoryCount) => {
      await requestMemory({ memoryCount });

      expect(
        await screen.findByText('The free plan keeps 20 memories'),
      ).toBeOnTheScreen();
      expect(
        screen.queryByText('Take photo', { includeHiddenElements: true }),
      ).toBeNull();
    },
  );

  test('a Pro user has none', async () => {
    const { listMemories } = await requestMemory({
      memoryCount: FREE_LIMIT,
      isPro: true,
    });

    await press('Great view');

    expect(await listMemories()).toHaveLength(FREE_LIMIT + 1);
  });
});

describe('photos and videos', () => {
  test.each([
    ['Take photo', 'Photo'],
    ['Record video', 'Video'],
    ['From library', 'Photo'],
  ])('"%s" returns to the drive with a %s pin', async (choice, kind) => {
    await requestMemory();

    await press(choice);

    expect(await screen.findByLabelText(`${kind} at 0.1 km`)).toBeOnTheScreen();
  });

  test('with the camera denied, Settings is offered and a note still works', async () => {
    const { adapters, listMemories } = await requestMemory();
    adapters.mediaPicker.controls.isCameraDenied = true;
    await press('Take photo');
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();

    await typeNote('No camera');
    await press('Save note');

    expect(await listMemories()).toMatchObject([
      { kind: 'note', text: 'No camera' },
    ]);
  });

  test('a failing camera is reported', async () => {
    const { adapters } = await requestMemory();
    adapters.mediaPicker.controls.outcome = 'failed';

    await press('Take photo');

    expect(screen.getByText('No photo or video came back')).toBeOnTheScreen();
  });

  test('a photo whose save failed is saved by a retry', async () => {
    const { adapters, listMemories } = await requestMemory();
    adapters.databaseFile.controls.isDiskFull = true;
    await press('Take photo');
    await screen.findByText('Photo not saved yet');
    adapters.databaseFile.controls.isDiskFull = false;

    await press('Try again');

    expect(await listMemories()).toMatchObject([{ fileName: 'picked-1.jpg' }]);
  });

  test('a discarded photo leaves no file', async () => {
    const { adapters } = await requestMemory();
    adapters.databaseFile.controls.isDiskFull = true;
    await press('Take photo');
    adapters.databaseFile.controls.isDiskFull = false;
    await press('Back');

    await press('Discard');

    await screen.findByRole('button', { name: 'More actions' });
    expect(await adapters.mediaStore.listFileNames()).toEqual([]);
  });

  test('a photo taken while Android destroyed the activity is saved at its pin on relaunch', async () => {
    const { adapters } = await requestMemory();
    adapters.mediaPicker.controls.outcome = 'activityDestroyed';
    await press('Take photo');
    screen.unmount();

    await renderApp({ adapters });

    await openFirstDrive();
    expect(screen.getByLabelText('Photo at 0.1 km')).toBeOnTheScreen();
  });

  test('a launch deletes a file that no memory refers to', async () => {
    const { adapters } = await renderWithDrives({
      memories: [{ kind: 'photo', uri: 'file:///cache/kept.jpg' }],
    });
    await adapters.mediaStore.importFile('file:///cache/orphan.jpg');
    screen.unmount();

    await renderApp({ adapters });

    expect(await adapters.mediaStore.listFileNames()).toEqual(['kept.jpg']);
  });
});

describe('notes', () => {
  test('a blank note is refused', async () => {
    await requestMemory();
    await typeNote('  ');

    await press('Save note');

    expect(screen.getByText('Type something first.')).toBeOnTheScreen();
  });

  test('a double tap saves one note', async () => {
    const { listMemories } = await requestMemory();
    const button = await screen.findByRole('button', { name: 'Great bends' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByLabelText('Note at 0.1 km');
    expect(await listMemories()).toHaveLength(1);
  });

  test('a failed save keeps the text', async () => {
    const { adapters } = await requestMemory();
    await typeNote('Hairpins');
    adapters.databaseFile.controls.isDiskFull = true;

    await press('Save note');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hairpins');
  });

  test('going back asks before typed text is lost', async () => {
    await requestMemory();
    await typeNote('Hairpins');
    await press('Back');

    await press('Keep it');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hairpins');
  });

  test('leaving without a memory forgets the pin', async () => {
    const { services } = await requestMemory();
    await screen.findByText('Write note');

    await press('Back');

    expect(await services.memoryRepository.loadPendingPin()).toBeNull();
  });
});
