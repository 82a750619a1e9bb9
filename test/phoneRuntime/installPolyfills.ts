// The JavaScript polyfills that React Native and Expo install before the app's entry point runs.
import structuredClone from '@ungap/structured-clone';
import {
  AbortController,
  AbortSignal,
} from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, {
  AbortController,
  AbortSignal: installAbortSignalPatch(AbortSignal),
  structuredClone,
  TextDecoder,
});
