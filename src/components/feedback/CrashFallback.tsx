import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { StatusView } from './StatusView';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      kind='error'
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}
