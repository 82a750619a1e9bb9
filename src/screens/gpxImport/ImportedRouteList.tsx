import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SelectableRouteRow } from 'components/gpx/SelectableRouteRow';
import { Page } from 'components/layout/Page';
import { pageContentStyle } from 'components/layout/PageBody';
import { PageTitle } from 'components/layout/PageTitle';
import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import type { Route } from 'domain/routes/route';
import { useRouteSelection } from 'hooks/gpx/useRouteSelection';
import { spacing } from 'theme';

interface Props {
  routes: Route[];
  fileName: string | null;
}

export function ImportedRouteList({ routes, fileName }: Props): ReactElement {
  const { t } = useTranslation();
  const selection = useRouteSelection(routes);
  const selectedCount = selection.selectedIds.size;
  return (
    <Page
      navigationKind='back'
      isScrollable={false}
      footer={
        <Button
          icon='bookmark-outline'
          label={t('gpx.saveRoutes', { count: selectedCount })}
          isDisabled={selectedCount === 0}
          isBusy={selection.isSaving}
          onPress={selection.saveSelection}
        />
      }
    >
      <FlatList
        data={routes}
        renderItem={({ item }) => (
          <SelectableRouteRow
            route={item}
            isSelected={selection.selectedIds.has(item.id)}
            onToggle={selection.toggleRoute}
          />
        )}
        ListHeaderComponent={
          <>
            <PageTitle
              title={t('gpx.routeCount', { count: routes.length })}
              subtitle={fileName ?? t('gpx.fromFile')}
            />
            <View style={styles.toolbar}>
              <AppText variant='label' color='textSecondary'>
                {t('gpx.selectedCount', { count: selectedCount })}
              </AppText>
              <Button
                variant='text'
                label={t(
                  selection.isEverySelected
                    ? 'gpx.selectNone'
                    : 'gpx.selectAll',
                )}
                onPress={selection.toggleAll}
              />
            </View>
          </>
        }
        contentContainerStyle={pageContentStyle}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
