import { useState, type ReactElement } from 'react';

import { showToast } from 'components/feedback/toasts';
import { GroupLabel } from 'components/ui/GroupLabel';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import { SearchInput } from 'components/ui/SearchInput';
import { createSearchMatcher } from 'domain/text/searchText';
import { useAppDispatch } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { storageApi } from 'store/queries/storageApi';

import type { FakeRoadCatalog } from '../fakes/fakeRoadCatalog';
import { loadSampleDrives } from '../sampleDrives';
import { SwitchRow } from './SwitchRow';

const MAX_LISTED_ROADS = 3;

interface Props {
  roadCatalog: FakeRoadCatalog;
  onClosedRoadChange: (roadId: string | null) => void;
}

export function ContentSection({
  roadCatalog,
  onClosedRoadChange,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const roads = roadCatalog.getRoads().filter(({ name }) => matchesQuery(name));

  const [loadDrives, isLoading] = useSingleFlight(async () => {
    await loadSampleDrives(services);
    dispatch(storageApi.util.invalidateTags(['Drives', 'Memories']));
    showToast({ tone: 'success', message: 'Sample drives loaded' });
  });

  return (
    <>
      <GroupLabel title='Content' />
      <RowGroup>
        <ListRow
          icon='download-outline'
          title={isLoading ? 'Loading…' : 'Load sample drives'}
          trailing={null}
          onPress={loadDrives}
        />
      </RowGroup>
      <SearchInput
        label='Find a road to close'
        value={query}
        onChangeText={setQuery}
      />
      <RowGroup>
        {roads.slice(0, MAX_LISTED_ROADS).map(({ id, name, status }) => (
          <SwitchRow
            key={id}
            title={`Close ${name}`}
            isOn={status === 'closed'}
            onChange={(isOn) => onClosedRoadChange(isOn ? id : null)}
          />
        ))}
      </RowGroup>
    </>
  );
}
