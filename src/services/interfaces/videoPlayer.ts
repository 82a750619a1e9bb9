import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  /** Called when the file cannot be played. */
  onError(): void;
}

/** Fills its parent, shows the platform's controls, and stops when it unmounts. */
export type VideoPlayerComponent = ComponentType<VideoPlayerProps>;
