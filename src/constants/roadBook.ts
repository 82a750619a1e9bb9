import type { Pack, Road } from 'domain/roads/road';

import roads from './roads.json';

export const PACKS: Pack[] = [
  { id: 'uk-ireland', name: 'UK & Ireland', order: 1 },
  { id: 'alps', name: 'The Alps', order: 2 },
  { id: 'europe', name: 'Europe', order: 3 },
  { id: 'north-america', name: 'North America', order: 4 },
  { id: 'around-the-world', name: 'Around the World', order: 5 },
  { id: 'winter-sun', name: 'Winter Sun', order: 6 },
];

/** Generated from roadbook/*.yaml and validated by `npm run build:roads`. */
export const ROADS = roads as Road[];
