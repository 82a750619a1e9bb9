import type { Route } from 'domain/routes/route';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useListRoutesQuery } from 'store/queries/routeQueries';

import { useRouteSaver } from './useRouteSaver';

export interface SaveAction {
  isSaved: boolean;
  isSaving: boolean;
  saveRoute(): Promise<void>;
}

/** The state and handler of a route's Save button. */
export function useSaveAction(route: Route): SaveAction {
  const saver = useRouteSaver();
  const { data: routes } = useListRoutesQuery();
  const [saveRoute, isSaving] = useSingleFlight(() => saver.saveRoute(route));
  const isSaved = routes?.some(({ id }) => id === route.id) ?? false;
  return { isSaved, isSaving, saveRoute };
}
