import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from 'components/ui/AppText';
import { GroupLabel } from 'components/ui/GroupLabel';
import type { IconGlyph } from 'components/ui/Icon';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { PersonalRecord, RecordMetric } from 'domain/statistics/records';
import { formatDuration } from 'domain/units/duration';
import type { Quantity } from 'domain/units/unitFormatter';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';

const RECORD_ICONS: Record<RecordMetric, IconGlyph> = {
  distanceM: 'resize-outline',
  ascentM: 'trending-up',
  movingS: 'time-outline',
  maxSpeedMs: 'speedometer-outline',
};

interface Props {
  records: PersonalRecord[];
  onOpenDrive: (driveId: string) => void;
}

export function RecordList({ records, onOpenDrive }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatSpeed } = useUnitFormatter();
  const formatters: Record<RecordMetric, (value: number) => Quantity> = {
    distanceM: formatDistance,
    ascentM: formatHeight,
    movingS: formatDuration,
    maxSpeedMs: formatSpeed,
  };

  return (
    <>
      <GroupLabel title={t('stats.records')} />
      <RowGroup>
        {records.map(({ metric, drive }) => (
          <ListRow
            key={metric}
            icon={RECORD_ICONS[metric]}
            title={t(`stats.recordNames.${metric}`)}
            subtitle={drive.name}
            trailing={
              <AppText variant='bodyStrong'>
                {formatters[metric](drive[metric]).text}
              </AppText>
            }
            onPress={() => onOpenDrive(drive.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
