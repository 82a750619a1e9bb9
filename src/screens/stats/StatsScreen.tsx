import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DriveLoadError } from 'components/drives/DriveLoadError';
import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { LockedCard } from 'components/pro/LockedCard';
import { LifetimeCard } from 'components/stats/LifetimeCard';
import { MonthlyCard } from 'components/stats/MonthlyCard';
import { RecordList } from 'components/stats/RecordList';
import { YearList } from 'components/stats/YearList';
import { Button } from 'components/ui/Button';
import { useStats } from 'hooks/stats/useStats';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    totals,
    breakdowns,
    isLocked,
    hasFailed,
    retry,
    openDrive,
    openRecord,
  } = useStats();

  function renderBreakdowns(): ReactElement {
    if (hasFailed)
      return (
        <DriveLoadError title={t('drives.loadFailedTitle')} onRetry={retry} />
      );
    if (totals && isLocked) return <LockedCard limit='recordsAndBreakdowns' />;
    if (!totals || !breakdowns)
      return <StatusView kind='loading' title={t('stats.loading')} />;
    const { years, records } = breakdowns;
    if (years.length === 0) {
      return (
        <StatusView
          kind='empty'
          icon='trophy-outline'
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
        />
      );
    }
    return (
      <>
        <MonthlyCard years={years} />
        {records.length > 0 && (
          <RecordList records={records} onOpenDrive={openDrive} />
        )}
        <YearList years={years} />
      </>
    );
  }

  return (
    <Page navigationKind='menu'>
      <PageTitle title={t('stats.title')} />
      {totals && <LifetimeCard totals={totals} />}
      {totals?.driveCount === 0 && (
        <Button
          label={t('drives.recordDrive')}
          icon='radio-button-on'
          variant={isLocked ? 'secondary' : 'primary'}
          onPress={openRecord}
        />
      )}
      {renderBreakdowns()}
    </Page>
  );
}
