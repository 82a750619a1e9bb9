import '@expo/metro-runtime';

import { startApp } from 'startApp';

import { createDevelopmentFrame } from '../panel/DevelopmentFrame';
import { createBrowserAdapters } from './createBrowserAdapters';
import { exposeTestHandle } from './testHandle';

const adapters = createBrowserAdapters();
const runtime = startApp(adapters, createDevelopmentFrame(adapters));
exposeTestHandle(adapters, runtime);
