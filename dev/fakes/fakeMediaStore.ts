import type { MediaStore } from 'services/interfaces/mediaStore';

export interface FakeMediaStore extends MediaStore {
  controls: {
    /** iOS changes the directory's path when the app is updated or restored. */
    directoryUri: string;
    /** Makes imports and deletions reject. */
    isReadOnly: boolean;
  };
}

/** The last segment of `uri`, which the device keeps as the file name. */
export function extractFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export function createFakeMediaStore(): FakeMediaStore {
  const controls = {
    directoryUri: 'file:///documents/memories/',
    isReadOnly: false,
  };
  const fileNames = new Set<string>();

  function assertWritable(): void {
    if (controls.isReadOnly) throw new Error('Media directory is read-only');
  }

  return {
    controls,
    async importFile(sourceUri) {
      assertWritable();
      const fileName = extractFileName(sourceUri);
      fileNames.add(fileName);
      return fileName;
    },
    resolveUri: async (fileName) =>
      fileNames.has(fileName) ? controls.directoryUri + fileName : null,
    listFileNames: async () => [...fileNames],
    async deleteFile(fileName) {
      assertWritable();
      if (!fileNames.delete(fileName)) {
        throw new Error(`File "${fileName}" does not exist`);
      }
    },
    async deleteAllFiles() {
      assertWritable();
      fileNames.clear();
    },
  };
}
