import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';

interface Props {
  title: string;
  onRetry: () => void;
}

export function DriveLoadError({ title, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      kind='error'
      title={title}
      message={t('drives.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
