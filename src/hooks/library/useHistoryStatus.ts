import { useEffect, useState } from 'react';

import { useServices } from 'hooks/common/useServices';
import type {
  DatabaseStatus,
  ManagedDatabase,
} from 'services/storage/database';

export type HistoryStatus = DatabaseStatus | 'failed';

export interface HistoryState {
  status: HistoryStatus | 'checking';
  refreshStatus(): Promise<HistoryStatus>;
}

function readStatus(database: ManagedDatabase): Promise<HistoryStatus> {
  return database.checkStatus().catch(() => 'failed');
}

export function useHistoryStatus(): HistoryState {
  const { database, system } = useServices();
  const [status, setStatus] = useState<HistoryState['status']>('checking');

  useEffect(() => {
    const checkStatus = (): void => void readStatus(database).then(setStatus);
    checkStatus();
    // iOS can launch the app in the background before the keychain is unlocked.
    return system.subscribeToForeground(checkStatus);
  }, [database, system]);

  async function refreshStatus(): Promise<HistoryStatus> {
    const newStatus = await readStatus(database);
    setStatus(newStatus);
    return newStatus;
  }

  return { status, refreshStatus };
}
