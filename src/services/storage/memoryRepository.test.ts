import { TIER_LIMITS } from 'domain/tiers/limits';

import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore';
import { insertFinishedDrive } from '../../../dev/insertFinishedDrive';
import {
  buildFinishedDrive,
  buildMemoryPin,
} from '../../../test/builders/buildFinishedDrive';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { createDriveRepository } from './driveRepository';
import { createMemoryRepository } from './memoryRepository';

const FREE_LIMIT = TIER_LIMITS.free.memories;
const PIN = buildMemoryPin();
const NOTE = { kind: 'note', text: 'Coffee stop' } as const;
const PHOTO = { kind: 'photo', uri: 'file:///cache/a1.jpg' } as const;

async function setUp(noteCount = 0) {
  const { database } = createTestDatabase();
  const mediaStore = createFakeMediaStore();
  let idCount = 0;
  const repository = createMemoryRepository({
    database,
    mediaStore,
    generateId: () => `memory-${++idCount}`,
  });
  await insertFinishedDrive(database, buildFinishedDrive());
  for (let index = 0; index < noteCount; index++) {
    await repository.addMemory(PIN, NOTE, Infinity);
  }
  return { database, mediaStore, repository };
}

afterEach(() => jest.restoreAllMocks());

describe('the free limit', () => {
  it.each([
    [FREE_LIMIT - 1, 'added', FREE_LIMIT],
    [FREE_LIMIT, 'limitReached', FREE_LIMIT],
    [FREE_LIMIT + 1, 'limitReached', FREE_LIMIT + 1],
  ])(
    'with %i memories gives %s and leaves %i',
    async (count, expectedResult, expectedCount) => {
      const { repository } = await setUp(count);

      expect(await repository.addMemory(PIN, NOTE, FREE_LIMIT)).toBe(
        expectedResult,
      );
      expect(await repository.countMemories()).toBe(expectedCount);
    },
  );

  it('gives the last slot to one of two simultaneous additions', async () => {
    const { repository } = await setUp(FREE_LIMIT - 1);

    const results = await Promise.all([
      repository.addMemory(PIN, PHOTO, FREE_LIMIT),
      repository.addMemory(PIN, NOTE, FREE_LIMIT),
    ]);

    expect(results).toEqual(['added', 'limitReached']);
  });

  it('counts the memories of all drives', async () => {
    const { database, repository } = await setUp(FREE_LIMIT);
    await insertFinishedDrive(database, buildFinishedDrive({ id: 'drive-2' }));

    const pin = buildMemoryPin({ driveId: 'drive-2' });

    expect(await repository.addMemory(pin, NOTE, FREE_LIMIT)).toBe(
      'limitReached',
    );
  });

  it('accepts a refused photo after an upgrade', async () => {
    const { repository } = await setUp(FREE_LIMIT);
    await repository.addMemory(PIN, PHOTO, FREE_LIMIT);

    expect(await repository.addMemory(PIN, PHOTO, Infinity)).toBe('added');
  });
});

describe('memories', () => {
  it('keeps the pin and the exact text of a note', async () => {
    const { repository } = await setUp();
    const text = `Bealach na Bà'); DROP TABLE memories; --\n🏍`;

    await repository.addMemory(PIN, { kind: 'note', text }, Infinity);

    expect(await repository.listMemories('drive-1')).toEqual([
      { ...PIN, id: 'memory-1', kind: 'note', fileName: null, text },
    ]);
  });

  it('lists memories in the order of the drive, not of their creation', async () => {
    const { repository } = await setUp(1);

    await repository.addMemory(
      buildMemoryPin({ t: '2026-09-20T08:12:30.000Z' }),
      PHOTO,
      Infinity,
    );

    const memories = await repository.listMemories('drive-1');
    expect(memories.map(({ kind }) => kind)).toEqual(['photo', 'note']);
  });

  it('removes a caption that is edited to be blank', async () => {
    const { repository } = await setUp();
    await repository.addMemory(PIN, PHOTO, Infinity);
    await repository.updateText('memory-1', 'Summit');

    await repository.updateText('memory-1', '  ');

    expect(await repository.listMemories('drive-1')).toMatchObject([
      { text: null },
    ]);
  });

  it('keeps the pending pin until the memory is added', async () => {
    const { repository } = await setUp();
    await repository.savePendingPin(buildMemoryPin({ distanceM: 5 }));
    await repository.savePendingPin(PIN);
    expect(await repository.loadPendingPin()).toEqual(PIN);

    await repository.addMemory(PIN, PHOTO, Infinity);

    expect(await repository.loadPendingPin()).toBeNull();
  });
});

describe('media files', () => {
  it('deletes the file with its memory, and no other', async () => {
    const { mediaStore, repository } = await setUp();
    await repository.addMemory(PIN, PHOTO, Infinity);
    await repository.addMemory(
      PIN,
      { kind: 'video', uri: 'file:///cache/b2.mp4' },
      Infinity,
    );

    await repository.deleteMemory('memory-1');

    expect(await mediaStore.listFileNames()).toEqual(['b2.mp4']);
  });

  it('deletes the files of a deleted drive', async () => {
    const { database, mediaStore, repository } = await setUp();
    await repository.addMemory(PIN, PHOTO, Infinity);
    await createDriveRepository(database).deleteDrive('drive-1');

    await repository.deleteOrphanedFiles();

    expect(await mediaStore.listFileNames()).toEqual([]);
  });

  it('does not delete a file whose memory is being added', async () => {
    const { mediaStore, repository } = await setUp();

    await Promise.all([
      repository.addMemory(PIN, PHOTO, Infinity),
      repository.deleteOrphanedFiles(),
    ]);

    expect(await mediaStore.listFileNames()).toEqual(['a1.jpg']);
  });

  it('adds no memory when the file cannot be imported', async () => {
    const { mediaStore, repository } = await setUp();
    mediaStore.controls.isReadOnly = true;

    await expect(repository.addMemory(PIN, PHOTO, Infinity)).rejects.toThrow(
      'read-only',
    );
    expect(await repository.countMemories()).toBe(0);
  });

  it('deletes on the next cleanup a file whose deletion failed', async () => {
    const { mediaStore, repository } = await setUp();
    jest.spyOn(console, 'warn').mockImplementation();
    await repository.addMemory(PIN, PHOTO, Infinity);
    mediaStore.controls.isReadOnly = true;
    await repository.deleteMemory('memory-1');
    mediaStore.controls.isReadOnly = false;

    await repository.deleteOrphanedFiles();

    expect(await mediaStore.listFileNames()).toEqual([]);
  });

  it('deletes nothing when the database cannot be read', async () => {
    const { database, mediaStore, repository } = await setUp();
    jest.spyOn(console, 'warn').mockImplementation();
    await repository.addMemory(PIN, PHOTO, Infinity);
    jest
      .spyOn(database, 'query')
      .mockRejectedValue(new Error('Key is unavailable'));

    await repository.deleteOrphanedFiles();

    expect(await mediaStore.listFileNames()).toEqual(['a1.jpg']);
  });
});
