import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from 'components/ui/AppText';
import { GroupLabel } from 'components/ui/GroupLabel';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import type { Landmark } from 'domain/roads/road';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';

interface Props {
  /** In driving order. */
  landmarks: Landmark[];
  onSelect: (distanceKm: number) => void;
}

export function LandmarkList({ landmarks, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useUnitFormatter();
  return (
    <>
      <GroupLabel title={t('roadBook.landmarks')} />
      <RowGroup>
        {landmarks.map(({ name, distanceKm, elevationM }) => (
          <ListRow
            key={distanceKm}
            title={name}
            trailing={
              <AppText variant='label' color='textSecondary'>
                {`${formatDistance(Math.abs(distanceKm - landmarks[0].distanceKm) * 1000).text} · ${formatHeight(elevationM).text}`}
              </AppText>
            }
            onPress={() => onSelect(distanceKm)}
          />
        ))}
      </RowGroup>
    </>
  );
}
