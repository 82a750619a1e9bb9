import { Directory, File, Paths } from 'expo-file-system';

import type { MediaStore } from 'services/interfaces/mediaStore';

const DIRECTORY_NAME = 'memories';

export function createDeviceMediaStore(): MediaStore {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);

  return {
    async importFile(sourceUri) {
      const source = new File(sourceUri);
      const destination = new File(directory, source.name);
      if (source.exists || !destination.exists) {
        directory.create({ intermediates: true, idempotent: true });
        // An interrupted move between volumes can leave a partial destination.
        await source.move(destination, { overwrite: true });
      }
      return destination.name;
    },
    async resolveUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    listFileNames: async () =>
      directory.exists ? directory.list().map((entry) => entry.name) : [],
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    async deleteAllFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
