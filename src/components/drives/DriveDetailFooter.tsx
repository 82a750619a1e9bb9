import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'components/ui/Button';
import { IconButton } from 'components/ui/IconButton';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import type { DriveDetail } from 'hooks/drives/useDriveDetail';
import { spacing } from 'theme';

/** The main action: drive again or, while a chart has a selection, add a memory there. */
export function DriveDetailFooter({
  cursor,
  moveCursor,
  addMemoryAt,
  driveAgain,
}: DriveDetail): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();

  if (!cursor)
    return (
      <Button
        label={t('drives.detail.driveAgain')}
        icon='repeat'
        onPress={driveAgain}
      />
    );
  return (
    <View style={styles.row}>
      <Button
        label={t('memories.addAt', {
          distance: formatDistance(cursor.distanceM, 1).text,
        })}
        variant='secondary'
        icon='add'
        onPress={() => addMemoryAt(cursor)}
        style={styles.button}
      />
      <IconButton
        icon='close'
        label={t('drives.detail.clearCursor')}
        onPress={() => moveCursor(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1 },
});
