import type { Road } from 'domain/roads/road';

export interface RoadCatalog {
  getRoads(): Road[];
}
