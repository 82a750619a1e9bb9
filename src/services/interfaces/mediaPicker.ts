import type { PickedMedia } from 'domain/memories/memory';

export type MediaSource = 'photoCamera' | 'videoCamera' | 'library';

export type MediaPickResult =
  | { status: 'picked'; media: PickedMedia }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface MediaPicker {
  /** Requests the permission that `source` needs, then opens it. Never settles if Android destroys the activity. */
  pickMedia(source: MediaSource): Promise<MediaPickResult>;
  /** Returns, once, the media that was picked while Android had destroyed the activity. */
  takePendingMedia(): Promise<PickedMedia | null>;
}
