import type { AppFrame } from 'App';
import { Fragment } from 'react';
export function createDevelopmentFrame(_s: unknown): AppFrame {
  return Fragment;
}
