import type { ReactElement } from 'react';

import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { LockedCard } from 'components/pro/LockedCard';
import { canOpenRoad } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import type { StackScreenProps } from 'navigators/routeParams';
import { selectTier } from 'store/slices/tierSlice';

import { RoadOverview } from './RoadOverview';

export function RoadDetailScreen({
  route: { params },
}: StackScreenProps<'RoadDetail'>): ReactElement {
  const tier = useAppSelector(selectTier);
  const road = useServices()
    .roadCatalog.getRoads()
    .find(({ id }) => id === params.roadId);
  if (!road) throw new Error(`No road has the id "${params.roadId}"`);

  if (canOpenRoad(tier, road)) return <RoadOverview road={road} />;
  return (
    <Page navigationKind='back'>
      <PageTitle title={road.name} />
      <LockedCard limit='fullRoadBook' />
    </Page>
  );
}
