import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { GPX_MIME_TYPE } from 'domain/gpx/gpxFormat';
import type { GpxFiles } from 'services/interfaces/gpxFiles';

export function createDeviceGpxFiles(): GpxFiles {
  const exportDirectory = new Directory(Paths.cache, 'GpxExports');
  const copyDirectories = [
    new Directory(Paths.cache, 'DocumentPicker'),
    // iOS copies a file here for "Open with".
    new Directory(Paths.document, 'Inbox'),
  ];

  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: true,
      });
      return assets ? { uri: assets[0].uri, fileName: assets[0].name } : null;
    },

    async getSizeBytes(uri) {
      const file = new File(uri);
      if (!file.exists) throw new Error(`File ${uri} is not readable`);
      return file.size;
    },

    readBytes: async (uri) => new File(uri).bytes(),

    async deleteTemporaryCopy(uri) {
      if (!uri.startsWith('file:')) return;
      // iOS spells one directory as /var and /private/var, so URI prefixes cannot be compared.
      // Resolving the name inside the app's own directory also confines the deletion to it.
      const { name, parentDirectory } = new File(uri);
      const directory = copyDirectories.find(
        (candidate) => candidate.name === parentDirectory.name,
      );
      const copy = directory && new File(directory, name);
      if (copy?.exists) copy.delete();
    },

    async shareFile(fileName, content) {
      const file = new File(exportDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE });
    },

    async deleteExports() {
      if (exportDirectory.exists) exportDirectory.delete();
    },
  };
}
