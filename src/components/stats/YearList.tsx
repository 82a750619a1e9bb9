import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from 'components/ui/AppText';
import { GroupLabel } from 'components/ui/GroupLabel';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { YearTotals } from 'domain/statistics/totals';
import { formatDuration } from 'domain/units/duration';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { joinFacts } from 'hooks/drives/useDriveText';

export function YearList({ years }: { years: YearTotals[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();

  return (
    <>
      <GroupLabel title={t('stats.byYear')} />
      <RowGroup>
        {years.map(({ year, driveCount, distanceM, movingS }) => (
          <ListRow
            key={year}
            icon='calendar-outline'
            title={String(year)}
            subtitle={joinFacts(
              t('drives.count', { count: driveCount }),
              formatDuration(movingS).text,
            )}
            trailing={
              <AppText variant='bodyStrong'>
                {formatDistance(distanceM).text}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
