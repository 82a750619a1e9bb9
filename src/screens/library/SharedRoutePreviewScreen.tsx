import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { PageTitle } from 'components/layout/PageTitle';
import { RouteActionBar } from 'components/route/RouteActionBar';
import { RouteOverview } from 'components/route/RouteOverview';
import { Button } from 'components/ui/Button';
import type { Route } from 'domain/routes/route';
import { useSaveAction } from 'hooks/library/useSaveAction';
import { useLinkPaste } from 'hooks/sharing/useLinkPaste';
import { useSharedRoute } from 'hooks/sharing/useSharedRoute';
import type { StackScreenProps } from 'navigators/routeParams';

function SaveButton({
  route,
  onOpenSaved,
}: {
  route: Route;
  onOpenSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isSaved, isSaving, saveRoute } = useSaveAction(route);
  return isSaved ? (
    <Button
      icon='bookmark'
      variant='secondary'
      label={t('sharing.openInLibrary')}
      onPress={onOpenSaved}
    />
  ) : (
    <Button
      icon='bookmark-outline'
      label={t('sharing.saveToLibrary')}
      isBusy={isSaving}
      onPress={saveRoute}
    />
  );
}

export function SharedRoutePreviewScreen({
  navigation,
  route: { params },
}: StackScreenProps<'SharedRoute'>): ReactElement {
  const { t } = useTranslation();
  const { requestLink } = useLinkPaste();
  const link = useSharedRoute(params.payload);

  if (link.status !== 'valid') {
    return (
      <Page navigationKind='back'>
        <StatusView
          kind='error'
          icon='unlink-outline'
          title={t(`sharing.${link.status}.title`)}
          message={t(`sharing.${link.status}.message`)}
          action={{ label: t('sharing.pasteAnother'), onPress: requestLink }}
        />
      </Page>
    );
  }

  const { route } = link;
  return (
    <RouteOverview
      route={route}
      heading={
        <PageTitle
          variant='headline'
          title={route.name}
          subtitle={t('sharing.sharedWithYou')}
        />
      }
      footer={
        <SaveButton
          route={route}
          onOpenSaved={() =>
            navigation.replace('RouteDetail', { routeId: route.id })
          }
        />
      }
    >
      <RouteActionBar route={route} hasSaveAction={false} />
    </RouteOverview>
  );
}
