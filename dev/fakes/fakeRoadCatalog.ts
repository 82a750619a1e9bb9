import { ROADS } from 'constants/roadBook';
import type { RoadCatalog } from 'services/interfaces/roadCatalog';

export interface FakeRoadCatalog extends RoadCatalog {
  controls: { closedRoadId: string | null };
}

/** The bundled roads, any one of which can be shown as closed. */
export function createFakeRoadCatalog(): FakeRoadCatalog {
  const controls: FakeRoadCatalog['controls'] = { closedRoadId: null };
  return {
    controls,
    getRoads: () =>
      ROADS.map((road) =>
        road.id === controls.closedRoadId
          ? {
              ...road,
              status: 'closed',
              closureNote: 'Simulated closure after storm damage.',
            }
          : road,
      ),
  };
}
