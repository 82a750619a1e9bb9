import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StoredDriveStatus } from 'components/drives/StoredDriveStatus';
import { Page } from 'components/layout/Page';
import { AppMap } from 'components/map/AppMap';
import { computeCameraBox } from 'components/map/mapOverlays';
import { MemoryMedia } from 'components/memories/MemoryMedia';
import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import { IconButton } from 'components/ui/IconButton';
import { useDriveMap } from 'hooks/drives/useDriveMap';
import { useDriveText } from 'hooks/drives/useDriveText';
import { useStoredDrive, type StoredDrive } from 'hooks/drives/useStoredDrive';
import { useMemoryViewer } from 'hooks/memories/useMemoryViewer';
import type { StackScreenProps } from 'navigators/routeParams';
import { colors, radius, spacing } from 'theme';

/** The map of a note shows this much on every side of its pin. */
const NOTE_MAP_PADDING_M = 1200;

interface Props {
  storedDrive: StoredDrive;
  initialMemoryId: string;
}

function MemoryViewerPage({
  storedDrive,
  initialMemoryId,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPin } = useDriveText();
  const { drive, memories } = storedDrive;
  const { index, editLabel, showMemory, editText, confirmDeletion } =
    useMemoryViewer(memories, initialMemoryId);
  const map = useDriveMap(storedDrive, showMemory);
  if (index < 0 || !map) return <Page navigationKind='back'>{null}</Page>;

  const memory = memories[index];
  return (
    <Page
      navigationKind='back'
      barTitle={t('memories.viewer.position', {
        kind: t(`memories.kinds.${memory.kind}`),
        position: index + 1,
        total: memories.length,
      })}
      actions={
        <IconButton
          icon='trash-outline'
          label={t('memories.viewer.delete')}
          onPress={confirmDeletion}
        />
      }
      footer={
        <View style={styles.footer}>
          <IconButton
            icon='chevron-back'
            label={t('memories.viewer.previous')}
            isDisabled={index === 0}
            onPress={() => showMemory(memories[index - 1].id)}
          />
          <Button
            label={editLabel}
            icon='pencil'
            variant='secondary'
            onPress={editText}
            style={styles.editButton}
          />
          <IconButton
            icon='chevron-forward'
            label={t('memories.viewer.next')}
            isDisabled={index === memories.length - 1}
            onPress={() => showMemory(memories[index + 1].id)}
          />
        </View>
      }
    >
      <View style={styles.content}>
        {memory.kind === 'note' ? (
          <AppMap
            {...map}
            markers={map.markers.filter(({ id }) => id === memory.id)}
            label={t('memories.viewer.map')}
            cameraBox={computeCameraBox([memory], NOTE_MAP_PADDING_M)}
          />
        ) : (
          <MemoryMedia key={memory.id} memory={memory} />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant='label' color='memoryMarker'>
          {formatPin(memory, drive)}
        </AppText>
        {memory.text !== null && <AppText selectable>{memory.text}</AppText>}
      </View>
    </Page>
  );
}

export function MemoryViewerScreen({
  route: { params },
}: StackScreenProps<'MemoryViewer'>): ReactElement {
  const state = useStoredDrive(params.driveId);
  return state.status === 'ready' ? (
    <MemoryViewerPage storedDrive={state} initialMemoryId={params.memoryId} />
  ) : (
    <StoredDriveStatus state={state} />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    minHeight: 240,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.lineCasing,
  },
  text: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  editButton: { flex: 1 },
});
