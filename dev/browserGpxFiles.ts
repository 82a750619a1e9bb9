import { getDocumentAsync } from 'expo-document-picker';

import { GPX_MIME_TYPE } from 'domain/gpx/gpxFormat';
import type { GpxFiles } from 'services/interfaces/gpxFiles';

/** Imports through the browser's file input and exports as a download. */
export function createBrowserGpxFiles(): GpxFiles {
  const fetchBlob = async (uri: string): Promise<Blob> =>
    (await fetch(uri)).blob();

  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      return assets ? { uri: assets[0].uri, fileName: assets[0].name } : null;
    },

    getSizeBytes: async (uri) => (await fetchBlob(uri)).size,

    readBytes: async (uri) =>
      new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),

    deleteTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),

    async shareFile(fileName, content) {
      const anchor = document.createElement('a');
      anchor.download = fileName;
      anchor.href = URL.createObjectURL(
        new Blob([content], { type: GPX_MIME_TYPE }),
      );
      anchor.click();
    },

    // The browser releases the object URLs when the page unloads.
    async deleteExports() {},
  };
}
