import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';

import type { HistoryState } from './useHistoryStatus';

export interface HistoryRecovery {
  retryOpening(): Promise<void>;
  /** Asks for confirmation first. */
  replaceHistory(): Promise<void>;
}

export function useHistoryRecovery(
  refreshStatus: HistoryState['refreshStatus'],
): HistoryRecovery {
  const { t } = useTranslation();
  const { database, memoryRepository } = useServices();
  const { confirmAction } = useSheets();

  async function retryOpening(): Promise<void> {
    if ((await refreshStatus()) === 'ready') return;
    showToast({
      tone: 'error',
      message: t('library.history.stillUnavailable'),
    });
  }

  async function replaceHistory(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('library.history.confirmTitle'),
      message: t('library.history.confirmMessage'),
      confirmLabel: t('library.history.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.replaceIfUnreadable().then(
      () => memoryRepository.deleteOrphanedFiles(),
      () =>
        showToast({
          tone: 'error',
          message: t('library.history.replaceFailed'),
        }),
    );
    await refreshStatus();
  }

  return { retryOpening, replaceHistory };
}
