import type { ReactNode } from 'react';

import { useHistoryStatus } from 'hooks/library/useHistoryStatus';

import { UnreadableHistoryScreen } from './UnreadableHistoryScreen';

/** Renders its children once the database is open. */
export function HistoryGate({ children }: { children: ReactNode }): ReactNode {
  const { status, refreshStatus } = useHistoryStatus();
  if (status === 'checking') return null;
  if (status === 'ready') return children;
  return (
    <UnreadableHistoryScreen status={status} refreshStatus={refreshStatus} />
  );
}
