import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { DriveCard } from 'components/drives/DriveCard';
import { DriveLoadError } from 'components/drives/DriveLoadError';
import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { pageContentStyle } from 'components/layout/PageBody';
import { PageTitle } from 'components/layout/PageTitle';
import { GroupLabel } from 'components/ui/GroupLabel';
import { useDriveText } from 'hooks/drives/useDriveText';
import { useDriveTimeline } from 'hooks/drives/useDriveTimeline';

export function DrivesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatTotals } = useDriveText();
  const {
    months,
    totals,
    isLoading,
    hasFailed,
    loadNextPage,
    retry,
    openDrive,
    openRecord,
  } = useDriveTimeline();
  const rows = months.flatMap((month) => [month.totals, ...month.drives]);

  function renderStatus(): ReactElement | null {
    if (isLoading)
      return <StatusView kind='loading' title={t('drives.loading')} />;
    if (hasFailed) {
      return (
        <DriveLoadError title={t('drives.loadFailedTitle')} onRetry={retry} />
      );
    }
    if (rows.length > 0) return null;
    return (
      <StatusView
        kind='empty'
        icon='time-outline'
        title={t('drives.emptyTitle')}
        message={t('drives.emptyMessage')}
        action={{ label: t('drives.recordDrive'), onPress: openRecord }}
      />
    );
  }

  return (
    <Page navigationKind='menu' isScrollable={false}>
      <FlatList
        testID='drive-timeline'
        data={rows}
        keyExtractor={(row) => ('id' in row ? row.id : row.month)}
        renderItem={({ item: row }) =>
          'id' in row ? (
            <DriveCard drive={row} onOpen={openDrive} />
          ) : (
            <GroupLabel
              title={formatMonth(row.month)}
              detail={formatTotals(row)}
            />
          )
        }
        ListHeaderComponent={
          <PageTitle
            title={t('drives.title')}
            subtitle={totals?.driveCount ? formatTotals(totals) : undefined}
          />
        }
        ListFooterComponent={renderStatus()}
        ListFooterComponentStyle={{ flexGrow: 1 }}
        contentContainerStyle={pageContentStyle}
        onEndReached={loadNextPage}
      />
    </Page>
  );
}
