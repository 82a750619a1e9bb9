import { createDeviceGpxFiles } from './deviceGpxFiles';

const mockDeleteFile = jest.fn();

jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => {
  const { basename, dirname } = jest.requireActual('node:path').posix;
  class Entry {
    exists = true;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = basename(this.uri);
    }
    get parentDirectory() {
      return new Entry(dirname(this.uri));
    }
    delete() {
      mockDeleteFile(this.uri);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: 'file:///var/Caches', document: 'file:///var/Documents' },
  };
});

afterEach(() => mockDeleteFile.mockClear());

test('deletes the copy that iOS reports under /private', async () => {
  await createDeviceGpxFiles().deleteTemporaryCopy(
    'file:///private/var/Documents/Inbox/tour.gpx',
  );
  expect(mockDeleteFile).toHaveBeenCalledWith(
    'file:///var/Documents/Inbox/tour.gpx',
  );
});

test.each(['file:///sdcard/Download/tour.gpx', 'content://mail/Inbox/12'])(
  'leaves the original at %s alone',
  async (uri) => {
    await createDeviceGpxFiles().deleteTemporaryCopy(uri);
    expect(mockDeleteFile).not.toHaveBeenCalled();
  },
);
