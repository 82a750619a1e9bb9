import { createDeviceMediaStore } from './deviceMediaStore';

const mockFileSystem = { documentUri: '', fileUris: new Set<string>() };

// Like the library, this throws when a move has no source.
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts
        .map((part) => (typeof part === 'string' ? part : part.uri))
        .join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return [...mockFileSystem.fileUris].some((uri) =>
        uri.startsWith(this.uri),
      );
    }
    create() {}
    async move(destination: Entry) {
      if (!mockFileSystem.fileUris.delete(this.uri))
        throw new Error('Source does not exist');
      mockFileSystem.fileUris.add(destination.uri);
    }
  }
  const Paths = {
    get document() {
      return mockFileSystem.documentUri;
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});

const PICKED_URI = 'file:///cache/a1.jpg';

beforeEach(() => {
  mockFileSystem.documentUri = 'file:///A';
  mockFileSystem.fileUris = new Set([PICKED_URI]);
});

it('moves a picked file out of the cache and returns a relative name', async () => {
  expect(await createDeviceMediaStore().importFile(PICKED_URI)).toBe('a1.jpg');
  expect([...mockFileSystem.fileUris]).toEqual(['file:///A/memories/a1.jpg']);
});

it('finds a file after the document directory has moved', async () => {
  const fileName = await createDeviceMediaStore().importFile(PICKED_URI);
  mockFileSystem.documentUri = 'file:///B';
  mockFileSystem.fileUris = new Set(['file:///B/memories/a1.jpg']);

  expect(await createDeviceMediaStore().resolveUri(fileName)).toBe(
    'file:///B/memories/a1.jpg',
  );
});

it('returns the same name when an import is repeated', async () => {
  const store = createDeviceMediaStore();
  await store.importFile(PICKED_URI);

  expect(await store.importFile(PICKED_URI)).toBe('a1.jpg');
});

it('rejects a source that does not exist', async () => {
  await expect(
    createDeviceMediaStore().importFile('file:///cache/b2.jpg'),
  ).rejects.toThrow();
});

it('resolves a missing file to null', async () => {
  expect(await createDeviceMediaStore().resolveUri('b2.jpg')).toBeNull();
});
