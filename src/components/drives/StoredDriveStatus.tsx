import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import type { StoredDriveState } from 'hooks/drives/useStoredDrive';

import { DriveLoadError } from './DriveLoadError';

interface Props {
  state: Exclude<StoredDriveState, { status: 'ready' }>;
}

/** The page that stands for a drive that is loading, deleted or unreadable. */
export function StoredDriveStatus({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const { openMenuScreen } = useMenuNavigation();

  return (
    <Page navigationKind='back'>
      {state.status === 'loading' && (
        <StatusView kind='loading' title={t('drives.detail.loading')} />
      )}
      {state.status === 'failed' && (
        <DriveLoadError
          title={t('drives.detail.loadFailedTitle')}
          onRetry={state.retry}
        />
      )}
      {state.status === 'missing' && (
        <StatusView
          kind='empty'
          icon='time-outline'
          title={t('drives.detail.missingTitle')}
          action={{
            label: t('drives.detail.showAll'),
            onPress: () => openMenuScreen('Drives'),
          }}
        />
      )}
    </Page>
  );
}
