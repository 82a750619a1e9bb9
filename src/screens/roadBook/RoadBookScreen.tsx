import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { IconButton } from 'components/ui/IconButton';
import { SearchInput } from 'components/ui/SearchInput';
import { PACKS } from 'constants/roadBook';
import { useRoadBookScreen } from 'hooks/roadBook/useRoadBookScreen';
import { spacing } from 'theme';

import { PackList } from './PackList';

export function RoadBookScreen(): ReactElement {
  const { t } = useTranslation();
  const { roadCount, sections, query, setQuery, openRoad } =
    useRoadBookScreen();
  const isSearching = query !== null;

  return (
    <Page
      navigationKind='menu'
      barTitle={isSearching ? t('common.menu.RoadBook') : undefined}
      isScrollable={false}
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'roadBook.closeSearch' : 'roadBook.search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
    >
      <View style={styles.heading}>
        {isSearching ? (
          <SearchInput
            label={t('roadBook.search')}
            value={query}
            onChangeText={setQuery}
            autoFocus
          />
        ) : (
          <PageTitle
            title={t('common.menu.RoadBook')}
            subtitle={t('roadBook.subtitle', {
              roadCount,
              packCount: PACKS.length,
            })}
          />
        )}
      </View>
      {sections.length > 0 ? (
        // A search with other packs starts again from the top.
        <PackList
          key={sections.map(({ pack }) => pack.id).join()}
          sections={sections}
          onRoadPress={openRoad}
        />
      ) : (
        <StatusView
          kind='empty'
          icon='search'
          title={t('roadBook.noMatchTitle', { query: query ?? '' })}
          message={t('roadBook.noMatchMessage')}
          action={{
            label: t('roadBook.showAll'),
            onPress: () => setQuery(null),
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
