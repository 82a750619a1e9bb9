import '@expo/metro-runtime';

import { startApp } from 'startApp';

import { createDevelopmentFrame } from '../panel/DevelopmentFrame';
import { createBrowserAdapters } from './createBrowserAdapters';
import { exposeTestHandle } from './testHandle';

const adapters = createBrowserAdapters();
// Browser tests that deliver their own fixes set this to 0.
const initialSpeedKmh = Number(localStorage.getItem('simulatedSpeedKmh') ?? 70);
const runtime = startApp(
  adapters,
  createDevelopmentFrame({ ...adapters, device: adapters, initialSpeedKmh }),
);
exposeTestHandle(adapters, runtime);
