import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from 'components/ui/Card';
import { IconButton } from 'components/ui/IconButton';
import { Touchable } from 'components/ui/Touchable';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import type { RouteListItem } from 'services/storage/routeRows';
import { spacing } from 'theme';

import { describeRouteFigures, describeRouteOrigin } from './describeRoute';
import { RouteThumbnailRow } from './RouteThumbnailRow';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  route: RouteListItem;
  onOpen: (id: string) => void;
  onOpenMenu: (route: RouteListItem) => void;
  onDelete: (id: string) => Promise<boolean>;
}

export function SavedRouteRow({
  route,
  onOpen,
  onOpenMenu,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const figures = describeRouteFigures(route, useUnitFormatter());
  const origin = describeRouteOrigin(route, t);
  return (
    <SwipeToDelete onDelete={() => onDelete(route.id)}>
      {(isSwiping) => (
        <Card style={styles.card}>
          <Touchable
            aria-label={`${route.name}, ${figures}, ${origin}`}
            onPress={isSwiping ? undefined : () => onOpen(route.id)}
            style={styles.summary}
          >
            <RouteThumbnailRow
              thumbnail={route.thumbnail}
              name={route.name}
              caption={origin}
              figures={figures}
            />
          </Touchable>
          <IconButton
            icon='ellipsis-vertical'
            color='textSecondary'
            label={t('library.moreActions', { name: route.name })}
            isDisabled={isSwiping}
            onPress={() => onOpenMenu(route)}
          />
        </Card>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  summary: { flex: 1, padding: spacing.md, paddingRight: 0 },
});
