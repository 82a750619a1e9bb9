import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from 'components/feedback/ConfirmationSheet';
import type { Limit } from 'domain/tiers/limits';

import { describeLimit } from './describeLimit';

interface Props {
  limit: Limit;
  onClose: (isAccepted: boolean) => void;
}

export function ProPromptSheet({ limit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...describeLimit(limit, t)}
      icon='star'
      confirmLabel={t('pro.seePlans')}
      cancelLabel={t('pro.notNow')}
      onClose={onClose}
    />
  );
}
