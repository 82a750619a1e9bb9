import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PACKS } from 'constants/roadBook';
import type { Pack, Road } from 'domain/roads/road';
import { createSearchMatcher } from 'domain/text/searchText';
import { useServices } from 'hooks/common/useServices';

export interface PackSection {
  pack: Pack;
  roads: Road[];
}

interface RoadBookScreenModel {
  roadCount: number;
  /** Only the packs that have a road matching the search. */
  sections: PackSection[];
  /** Null while the search field is closed. */
  query: string | null;
  setQuery(query: string | null): void;
  openRoad(road: Road): void;
}

export function useRoadBookScreen(): RoadBookScreenModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roads = useServices().roadCatalog.getRoads();
  const [query, setQuery] = useState<string | null>(null);

  const matchesQuery = createSearchMatcher(query ?? '');
  const listSearchWords = ({ name, region, tags }: Road): string =>
    [name, region, ...tags.map((tag) => t(`roadBook.tags.${tag}`))].join(' ');
  const sections = PACKS.map((pack) => ({
    pack,
    roads: roads.filter(
      (road) =>
        road.packId === pack.id &&
        matchesQuery(`${listSearchWords(road)} ${pack.name}`),
    ),
  }));

  return {
    roadCount: roads.length,
    sections: sections.filter((section) => section.roads.length > 0),
    query,
    setQuery,
    openRoad: ({ id }) => navigation.navigate('RoadDetail', { roadId: id }),
  };
}
