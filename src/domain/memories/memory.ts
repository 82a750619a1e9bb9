import type { Coordinate } from 'domain/geometry/coordinate';

export type MediaKind = 'photo' | 'video';

export type MemoryKind = MediaKind | 'note';

export const MAX_MEMORY_TEXT_LENGTH = 2000;

/** The point of a drive that a memory belongs to. */
export interface MemoryPin extends Coordinate {
  driveId: string;
  /** ISO 8601, UTC. */
  t: string;
  /** Distance from the start of the drive. */
  distanceM: number;
}

export interface Memory extends MemoryPin {
  id: string;
  kind: MemoryKind;
  /** Relative to the media directory, whose absolute path can change. Null for a note. */
  fileName: string | null;
  /** The note, or the caption of a photo or video. */
  text: string | null;
}

/** A photo or video that the picker returned and that is not yet a memory. */
export interface PickedMedia {
  kind: MediaKind;
  /** A temporary file with a unique name. */
  uri: string;
}

export type MemoryContent = PickedMedia | { kind: 'note'; text: string };
