import { common } from './common';
import { drives } from './drives';
import { gpx } from './gpx';
import { handOff } from './handOff';
import { library } from './library';
import { memories } from './memories';
import { plan } from './plan';
import { preview } from './preview';
import { pro } from './pro';
import { recording } from './recording';
import { roadBook } from './roadBook';
import { settings } from './settings';
import { sharing } from './sharing';
import { stats } from './stats';

export const englishResources = {
  common,
  drives,
  gpx,
  handOff,
  library,
  memories,
  plan,
  preview,
  pro,
  recording,
  roadBook,
  settings,
  sharing,
  stats,
} as const;
