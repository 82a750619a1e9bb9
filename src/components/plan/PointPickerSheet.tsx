import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Sheet } from 'components/feedback/Sheet';
import { AppText } from 'components/ui/AppText';
import { Banner } from 'components/ui/Banner';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import { SearchInput } from 'components/ui/SearchInput';
import type { Point } from 'domain/geometry/coordinate';
import type { PointRole } from 'domain/planning/planForm';
import {
  useAddressSearch,
  type AddressSearchState,
} from 'hooks/plan/useAddressSearch';
import { colors } from 'theme';

import { splitPointLabel } from './splitPointLabel';

export type PointChoice = Point | 'map' | 'currentLocation';

interface Props {
  role: PointRole | null;
  onClose: (choice: PointChoice | null) => void;
}

function SearchOutcome({
  state,
  onSelect,
}: {
  state: AddressSearchState;
  onSelect: (point: Point) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (state.status === 'idle') return null;
  if (state.status === 'searching')
    return (
      <ActivityIndicator
        aria-label={t('plan.picker.searching')}
        color={colors.primary}
      />
    );
  if (state.status !== 'done') {
    return (
      <Banner
        tone='error'
        icon='cloud-offline-outline'
        title={t(`plan.picker.${state.status}Title`)}
        message={t('plan.picker.failedMessage')}
      />
    );
  }
  if (state.results.length === 0) {
    return (
      <Banner
        tone='primary'
        icon='search'
        title={t('plan.picker.noResultsTitle', { query: state.query })}
        message={t('plan.picker.noResultsMessage')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {state.results.map((point, index) => {
          const { name, area } = splitPointLabel(point.label);
          return (
            <ListRow
              key={index}
              icon='location'
              title={name}
              subtitle={area || undefined}
              onPress={() => onSelect(point)}
            />
          );
        })}
      </RowGroup>
      <AppText variant='caption' color='textSecondary'>
        {t('common.openStreetMapCredit')}
      </AppText>
    </>
  );
}

export function PointPickerSheet({ role, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { state, searchAddress } = useAddressSearch();
  return (
    <Sheet
      title={t(`plan.picker.titles.${role ?? 'any'}`)}
      onDismiss={() => onClose(null)}
    >
      <SearchInput
        label={t('plan.picker.field')}
        value={text}
        onChangeText={setText}
        onSubmit={() => searchAddress(text)}
        autoFocus={role === null}
      />
      <SearchOutcome state={state} onSelect={onClose} />
      <RowGroup>
        {(role === 'start' || role === null) && (
          <ListRow
            icon='locate'
            tone='neutral'
            title={t('plan.picker.useLocation')}
            onPress={() => onClose('currentLocation')}
          />
        )}
        <ListRow
          icon='map-outline'
          tone='neutral'
          title={t('plan.picker.useMap')}
          onPress={() => onClose('map')}
        />
      </RowGroup>
    </Sheet>
  );
}
