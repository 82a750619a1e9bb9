import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { MAX_NAME_LENGTH, type Route } from 'domain/routes/route';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import type { RouteRow } from 'services/storage/routeRows';
import {
  useDeleteRouteMutation,
  useRenameRouteMutation,
  useRestoreRouteMutation,
} from 'store/queries/routeQueries';

export interface RouteEditor {
  /** Asks for a new name and stores it. */
  renameRoute(route: Pick<Route, 'id' | 'name'>): Promise<void>;
  /** Deletes at once and offers Undo. Resolves with whether this call deleted the route. */
  deleteRoute(id: string): Promise<boolean>;
}

export function useRouteEditor(): RouteEditor {
  const { t } = useTranslation();
  const { system } = useServices();
  const { requestText } = useSheets();
  const [storeName] = useRenameRouteMutation();
  const [deleteRow] = useDeleteRouteMutation();
  const [restoreRow] = useRestoreRouteMutation();

  async function renameRoute({
    id,
    name,
  }: Pick<Route, 'id' | 'name'>): Promise<void> {
    await requestText({
      title: t('library.renameRoute'),
      label: t('library.nameLabel'),
      initialText: name,
      maxLength: MAX_NAME_LENGTH,
      onSubmit: (newName) => storeName({ id, name: newName }).unwrap(),
    });
  }

  async function undoDeletion(row: RouteRow): Promise<void> {
    const { error } = await restoreRow(row);
    if (!error) return;
    showToast({
      tone: 'error',
      message: t('library.restoreFailed'),
      action: { label: t('common.retry'), onPress: () => undoDeletion(row) },
    });
  }

  async function deleteRoute(id: string): Promise<boolean> {
    const { data: row, error } = await deleteRow(id);
    if (error) showToast({ tone: 'error', message: t('library.deleteFailed') });
    if (!row) return false;
    system.playHaptic();
    showToast({
      tone: 'primary',
      message: t('library.deleted', { name: row.name }),
      action: { label: t('common.undo'), onPress: () => undoDeletion(row) },
    });
    return true;
  }

  return { renameRoute, deleteRoute };
}
