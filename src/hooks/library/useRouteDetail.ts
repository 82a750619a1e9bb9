import { useNavigation } from '@react-navigation/native';

import type { Route } from 'domain/routes/route';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import { useRouteRecording } from 'hooks/record/useRouteRecording';
import { useFindRouteQuery } from 'store/queries/routeQueries';

import { useRouteEditor } from './useRouteEditor';

export interface RouteDetailState {
  /** Undefined until it has loaded; null when no route has this id. */
  route: Route | null | undefined;
  hasLoadFailed: boolean;
  reloadRoute(): void;
  openLibrary(): void;
  renameRoute(route: Route): void;
  recordRoute(route: Route): void;
  deleteRoute(): void;
}

export function useRouteDetail(routeId: string): RouteDetailState {
  const navigation = useNavigation();
  const { openMenuScreen } = useMenuNavigation();
  const { recordRoute } = useRouteRecording();
  const editor = useRouteEditor();
  const { data: route, isError, refetch } = useFindRouteQuery(routeId);

  async function deleteRoute(): Promise<void> {
    if (await editor.deleteRoute(routeId)) navigation.goBack();
  }

  return {
    route,
    hasLoadFailed: isError,
    reloadRoute: () => void refetch(),
    openLibrary: () => openMenuScreen('Library'),
    renameRoute: editor.renameRoute,
    recordRoute,
    deleteRoute,
  };
}
