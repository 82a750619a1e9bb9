import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearchMatcher } from 'domain/text/searchText';
import { hasFeature, TIER_LIMITS } from 'domain/tiers/limits';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import { useSheets } from 'hooks/common/useSheets';
import { useGpxPicker } from 'hooks/gpx/useGpxPicker';
import { useProGate } from 'hooks/pro/useProGate';
import { useLinkPaste } from 'hooks/sharing/useLinkPaste';
import type { RouteListItem } from 'services/storage/routeRows';
import { useListRoutesQuery } from 'store/queries/routeQueries';

import { useRouteEditor } from './useRouteEditor';

export interface LibraryState {
  status: 'loading' | 'failed' | 'empty' | 'ready';
  /** The routes that match `query`. */
  routes: RouteListItem[];
  countText: string | undefined;
  query: string;
  isGpxLocked: boolean;
  setQuery(query: string): void;
  reloadRoutes(): void;
  planRoute(): void;
  pasteLink(): void;
  importGpx(): void;
  openRoute(id: string): void;
  openRouteMenu(route: RouteListItem): void;
  deleteRoute(id: string): Promise<boolean>;
}

export function useLibrary(): LibraryState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMenuScreen } = useMenuNavigation();
  const { chooseOption } = useSheets();
  const { tier } = useProGate();
  const { pickGpxFile } = useGpxPicker();
  const { pasteLink } = useLinkPaste();
  const { renameRoute, deleteRoute } = useRouteEditor();
  const { data: allRoutes, isError, refetch } = useListRoutesQuery();
  const [query, setQuery] = useState('');

  function getStatus(): LibraryState['status'] {
    if (isError) return 'failed';
    if (!allRoutes) return 'loading';
    return allRoutes.length === 0 ? 'empty' : 'ready';
  }

  function formatCount(count: number): string {
    const limit = TIER_LIMITS[tier].savedRoutes;
    return Number.isFinite(limit) && count <= limit
      ? t('library.freeCount', { used: count, limit })
      : t('library.count', { count });
  }

  async function openRouteMenu(route: RouteListItem): Promise<void> {
    const choice = await chooseOption({
      title: route.name,
      options: [
        { value: 'rename', title: t('common.rename'), icon: 'pencil' },
        {
          value: 'delete',
          title: t('common.delete'),
          icon: 'trash-outline',
          tone: 'error',
        },
      ],
    });
    if (choice === 'rename') await renameRoute(route);
    if (choice === 'delete') await deleteRoute(route.id);
  }

  const status = getStatus();
  const listedRoutes = status === 'ready' && allRoutes ? allRoutes : [];
  const isMatch = createSearchMatcher(query);
  return {
    status,
    routes: listedRoutes.filter(({ name }) => isMatch(name)),
    countText:
      status === 'ready' ? formatCount(listedRoutes.length) : undefined,
    query,
    isGpxLocked: !hasFeature(tier, 'gpx'),
    setQuery,
    reloadRoutes: () => void refetch(),
    planRoute: () => openMenuScreen('Plan'),
    pasteLink,
    importGpx: () => void pickGpxFile(),
    openRoute: (routeId) => navigation.navigate('RouteDetail', { routeId }),
    openRouteMenu,
    deleteRoute,
  };
}
