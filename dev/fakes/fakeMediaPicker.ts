import type { PickedMedia } from 'domain/memories/memory';
import type { MediaPicker, MediaSource } from 'services/interfaces/mediaPicker';

export interface FakeMediaPicker extends MediaPicker {
  controls: {
    /** The library needs no permission, so it opens regardless. */
    isCameraDenied: boolean;
    /** With 'activityDestroyed' the pick never settles, and its media becomes the pending result. */
    outcome: 'picked' | 'cancelled' | 'failed' | 'activityDestroyed';
  };
}

/** @param chooseMedia Supplies the media in place of the system's picker; null means cancelled. */
export function createFakeMediaPicker(
  chooseMedia?: (source: MediaSource) => Promise<PickedMedia | null>,
): FakeMediaPicker {
  const controls: FakeMediaPicker['controls'] = {
    isCameraDenied: false,
    outcome: 'picked',
  };
  let pickCount = 0;
  let pendingMedia: PickedMedia | null = null;

  function createMedia(isVideo: boolean): PickedMedia {
    const baseUri = `file:///cache/picked-${++pickCount}`;
    return isVideo
      ? { kind: 'video', uri: `${baseUri}.mp4` }
      : { kind: 'photo', uri: `${baseUri}.jpg` };
  }

  return {
    controls,
    async pickMedia(source) {
      if (source !== 'library' && controls.isCameraDenied) {
        return { status: 'denied' };
      }
      if (controls.outcome === 'failed') {
        throw new Error(`Simulated failure of media source "${source}"`);
      }
      const media = chooseMedia
        ? await chooseMedia(source)
        : createMedia(source === 'videoCamera');
      if (!media || controls.outcome === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (controls.outcome === 'activityDestroyed') {
        pendingMedia = media;
        return new Promise(() => undefined);
      }
      return { status: 'picked', media };
    },
    async takePendingMedia() {
      const media = pendingMedia;
      pendingMedia = null;
      return media;
    },
  };
}
