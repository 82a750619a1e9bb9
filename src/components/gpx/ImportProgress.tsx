import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';
import { AppText } from 'components/ui/AppText';
import { ProgressBar } from 'components/ui/ProgressBar';

interface Props {
  fileName: string | null;
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ fileName, fraction }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView
      kind='loading'
      title={t('gpx.reading')}
      message={fileName ?? undefined}
    >
      <ProgressBar label={t('gpx.reading')} fraction={fraction} />
      <AppText variant='label' color='textSecondary' isCentered aria-hidden>
        {t('gpx.percentRead', { percent: Math.round(fraction * 100) })}
      </AppText>
    </StatusView>
  );
}
