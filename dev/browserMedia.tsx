import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { ReactElement } from 'react';

import type { PickedMedia } from 'domain/memories/memory';
import type { MediaSource } from 'services/interfaces/mediaPicker';
import type { MediaStore } from 'services/interfaces/mediaStore';
import type { VideoPlayerProps } from 'services/interfaces/videoPlayer';

import {
  createFakeMediaPicker,
  type FakeMediaPicker,
} from './fakes/fakeMediaPicker';
import { extractFileName } from './fakes/fakeMediaStore';

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  photoCamera: 'image/*',
  videoCamera: 'video/*',
  library: 'image/*,video/*',
};

function chooseMedia(source: MediaSource): Promise<PickedMedia | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[source];
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        kind: file.type.startsWith('video/') ? 'video' : 'photo',
        uri: URL.createObjectURL(file),
      });
    };
    input.click();
  });
}

/** A file input stands in for the camera and the library. */
export function createBrowserMediaPicker(): FakeMediaPicker {
  return createFakeMediaPicker(chooseMedia);
}

export function createBrowserMediaStore(): MediaStore {
  const store = createStore('bendwise-media', 'files');
  const objectUrls = new Map<string, string>();

  return {
    async importFile(sourceUri) {
      const fileName = extractFileName(sourceUri);
      await set(fileName, await (await fetch(sourceUri)).blob(), store);
      return fileName;
    },
    async resolveUri(fileName) {
      const blob = await get<Blob>(fileName, store);
      if (!blob) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    listFileNames: () => keys<string>(store),
    deleteFile: (fileName) => del(fileName, store),
    deleteAllFiles: () => clear(store),
  };
}

export function BrowserVideoPlayer({
  uri,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactElement {
  return (
    <video
      src={uri}
      aria-label={accessibilityLabel}
      autoPlay
      controls
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
