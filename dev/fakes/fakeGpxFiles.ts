import type { GpxFiles } from 'services/interfaces/gpxFiles';

export interface FakeFile {
  fileName: string;
  content: string | Uint8Array;
  /** Overrides the reported size, so that a test need not allocate an oversized file. */
  sizeBytes?: number;
}

export interface FakeGpxFiles extends GpxFiles {
  controls: {
    /** The picker's result; null cancels the picker. */
    fileToPick: FakeFile | null;
    isSharingFailing: boolean;
    /** The readable files by URI. Add one to simulate "Open with". */
    filesByUri: Map<string, FakeFile>;
    exportedFiles: { fileName: string; content: string }[];
  };
}

export function createFakeGpxFiles(): FakeGpxFiles {
  const controls: FakeGpxFiles['controls'] = {
    fileToPick: null,
    isSharingFailing: false,
    filesByUri: new Map(),
    exportedFiles: [],
  };
  let copyCount = 0;

  function getFile(uri: string): FakeFile {
    const file = controls.filesByUri.get(uri);
    if (!file) throw new Error(`File ${uri} is not readable`);
    return file;
  }

  function encodeContent({ content }: FakeFile): Uint8Array {
    return typeof content === 'string'
      ? new TextEncoder().encode(content)
      : content;
  }

  return {
    controls,

    async pickFile() {
      if (!controls.fileToPick) return null;
      // Like the device's picker, the copy does not keep the file's name.
      const uri = `file:///cache/DocumentPicker/${++copyCount}`;
      controls.filesByUri.set(uri, controls.fileToPick);
      return { uri, fileName: controls.fileToPick.fileName };
    },

    async getSizeBytes(uri) {
      const file = getFile(uri);
      return file.sizeBytes ?? encodeContent(file).length;
    },

    readBytes: async (uri) => encodeContent(getFile(uri)),

    async deleteTemporaryCopy(uri) {
      if (uri.startsWith('file:')) controls.filesByUri.delete(uri);
    },

    async shareFile(fileName, content) {
      if (controls.isSharingFailing) throw new Error('No space left on device');
      controls.exportedFiles.push({ fileName, content });
    },

    async deleteExports() {
      controls.exportedFiles = [];
    },
  };
}
