import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { pageContentStyle } from 'components/layout/PageBody';
import { PageTitle } from 'components/layout/PageTitle';
import { SavedRouteRow } from 'components/library/SavedRouteRow';
import { Chip } from 'components/ui/Chip';
import { SearchInput } from 'components/ui/SearchInput';
import { useLibrary, type LibraryState } from 'hooks/library/useLibrary';
import { spacing } from 'theme';

function LibraryHeader({ library }: { library: LibraryState }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <PageTitle title={t('library.title')} subtitle={library.countText} />
      <View style={styles.chips}>
        <Chip
          icon='link'
          label={t('library.pasteLink')}
          onPress={library.pasteLink}
        />
        <Chip
          icon={library.isGpxLocked ? 'lock-closed' : 'document-outline'}
          label={t('library.importGpx')}
          onPress={library.importGpx}
        />
      </View>
      {library.status === 'ready' && (
        <SearchInput
          label={t('library.search')}
          value={library.query}
          onChangeText={library.setQuery}
        />
      )}
    </View>
  );
}

/** Explains why the list has no rows. */
function LibraryStatus({ library }: { library: LibraryState }): ReactElement {
  const { t } = useTranslation();
  switch (library.status) {
    case 'loading':
      return <StatusView kind='loading' title={t('library.loading')} />;
    case 'failed':
      return (
        <StatusView
          kind='error'
          title={t('library.loadFailedTitle')}
          message={t('library.loadFailedMessage')}
          action={{ label: t('common.retry'), onPress: library.reloadRoutes }}
        />
      );
    case 'empty':
      return (
        <StatusView
          kind='empty'
          icon='bookmark-outline'
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
          action={{ label: t('library.planRoute'), onPress: library.planRoute }}
        />
      );
    case 'ready':
      return (
        <StatusView
          kind='empty'
          icon='search'
          title={t('library.noMatchTitle', { query: library.query.trim() })}
          message={t('library.noMatchMessage')}
          secondaryAction={{
            label: t('library.showAll'),
            onPress: () => library.setQuery(''),
          }}
        />
      );
  }
}

export function LibraryScreen(): ReactElement {
  const library = useLibrary();
  return (
    <Page navigationKind='menu' isScrollable={false}>
      <FlatList
        data={library.routes}
        renderItem={({ item }) => (
          <SavedRouteRow
            route={item}
            onOpen={library.openRoute}
            onOpenMenu={library.openRouteMenu}
            onDelete={library.deleteRoute}
          />
        )}
        ListHeaderComponent={<LibraryHeader library={library} />}
        ListEmptyComponent={<LibraryStatus library={library} />}
        contentContainerStyle={pageContentStyle}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
