import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { describeRouteOrigin } from 'components/library/describeRoute';
import { RouteActionBar } from 'components/route/RouteActionBar';
import { RouteOverview } from 'components/route/RouteOverview';
import { Button } from 'components/ui/Button';
import { IconButton } from 'components/ui/IconButton';
import {
  useRouteDetail,
  type RouteDetailState,
} from 'hooks/library/useRouteDetail';
import type { StackScreenProps } from 'navigators/routeParams';

function RouteDetailStatus({
  detail,
}: {
  detail: RouteDetailState;
}): ReactElement {
  const { t } = useTranslation();
  if (detail.hasLoadFailed) {
    return (
      <StatusView
        kind='error'
        title={t('library.detail.loadFailedTitle')}
        message={t('library.loadFailedMessage')}
        action={{ label: t('common.retry'), onPress: detail.reloadRoute }}
      />
    );
  }
  if (detail.route === null) {
    return (
      <StatusView
        kind='empty'
        icon='bookmark-outline'
        title={t('library.detail.missingTitle')}
        action={{
          label: t('library.detail.openLibrary'),
          onPress: detail.openLibrary,
        }}
      />
    );
  }
  return <StatusView kind='loading' title={t('library.detail.loading')} />;
}

export function RouteDetailScreen({
  route: { params },
}: StackScreenProps<'RouteDetail'>): ReactElement {
  const { t } = useTranslation();
  const detail = useRouteDetail(params.routeId);
  const { route } = detail;

  if (!route) {
    return (
      <Page navigationKind='back'>
        <RouteDetailStatus detail={detail} />
      </Page>
    );
  }

  return (
    <RouteOverview
      route={route}
      mapActions={
        <IconButton
          icon='trash-outline'
          label={t('library.deleteRoute')}
          isFloating
          onPress={detail.deleteRoute}
        />
      }
      heading={
        <View style={styles.heading}>
          <View style={styles.title}>
            <PageTitle
              variant='headline'
              title={route.name}
              subtitle={describeRouteOrigin(route, t)}
            />
          </View>
          <IconButton
            icon='pencil'
            color='primary'
            label={t('library.renameRoute')}
            onPress={() => detail.renameRoute(route)}
          />
        </View>
      }
      footer={
        <Button
          icon='radio-button-on'
          label={t('preview.startRecording')}
          onPress={() => detail.recordRoute(route)}
        />
      }
    >
      <RouteActionBar route={route} />
    </RouteOverview>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
});
