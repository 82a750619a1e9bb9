import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from 'components/feedback/Sheet';
import { describeRouteFigures } from 'components/library/describeRoute';
import { RouteThumbnailRow } from 'components/library/RouteThumbnailRow';
import { AppText } from 'components/ui/AppText';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { Card } from 'components/ui/Card';
import { ListRow } from 'components/ui/ListRow';
import { RowGroup } from 'components/ui/RowGroup';
import { encodeThumbnail } from 'domain/geometry/simplifyPath';
import { PRIVACY_ZONE_RADIUS_M } from 'domain/sharing/privacyZone';
import type { SharedRoute } from 'domain/sharing/routeLink';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { spacing } from 'theme';

export interface ShareChoice {
  route: SharedRoute;
  method: 'send' | 'copy';
}

interface Props {
  wholeRoute: SharedRoute;
  /** The route with its start hidden. Null when the start is public or nothing would remain. */
  trimmedRoute: SharedRoute | null;
  isStartPrivate: boolean;
  onClose: (choice: ShareChoice | null) => void;
}

export function ShareSheet({
  wholeRoute,
  trimmedRoute,
  isStartPrivate,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useUnitFormatter();
  const [route, setRoute] = useState(trimmedRoute ?? wholeRoute);

  return (
    <Sheet title={t('sharing.shareLink')} onDismiss={() => onClose(null)}>
      <Card style={styles.summary}>
        <RouteThumbnailRow
          thumbnail={encodeThumbnail(route.segments)}
          name={route.name}
          figures={describeRouteFigures(route, formatter)}
        />
      </Card>
      {trimmedRoute && (
        <View role='radiogroup' aria-label={t('sharing.startChoice')}>
          <RowGroup>
            <ListRow
              title={t('sharing.hideStart')}
              subtitle={t('sharing.hideStartDetail', {
                radius: formatter.formatDistance(PRIVACY_ZONE_RADIUS_M).text,
              })}
              isChecked={route === trimmedRoute}
              onPress={() => setRoute(trimmedRoute)}
            />
            <ListRow
              title={t('sharing.wholeRoute')}
              subtitle={t('sharing.wholeRouteDetail')}
              isChecked={route === wholeRoute}
              onPress={() => setRoute(wholeRoute)}
            />
          </RowGroup>
        </View>
      )}
      {isStartPrivate && !trimmedRoute && (
        <Banner
          tone='warning'
          icon='eye-outline'
          title={t('sharing.tooShortToHide')}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('sharing.copy')}
          icon='copy-outline'
          variant='secondary'
          style={styles.button}
          onPress={() => onClose({ route, method: 'copy' })}
        />
        <Button
          label={t('sharing.send')}
          icon='share-social-outline'
          style={styles.button}
          onPress={() => onClose({ route, method: 'send' })}
        />
      </View>
      <AppText variant='caption' color='textSecondary' isCentered>
        {t('sharing.note')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
