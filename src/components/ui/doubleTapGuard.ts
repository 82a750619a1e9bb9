import { createContext } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

export interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

/** Records a tap, and tells whether it is the second half of a double tap. */
export type DoubleTapDetector = (tap: Tap) => boolean;

export function createDoubleTapDetector(): DoubleTapDetector {
  let previous: Tap | null = null;
  return (tap) => {
    const isDoubleTap =
      previous !== null &&
      tap.timeMs - previous.timeMs < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_RADIUS;
    previous = tap;
    return isDoubleTap;
  };
}

/** One detector serves all controls, because a second tap often lands on the control that replaced the first. */
export const DoubleTapContext = createContext<DoubleTapDetector | null>(null);
