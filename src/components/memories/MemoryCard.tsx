import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import { Icon, type IconGlyph } from 'components/ui/Icon';
import { IconDisc } from 'components/ui/IconDisc';
import type { MemoryKind } from 'domain/memories/memory';
import type { Drive } from 'domain/recording/drive';
import { useDriveText } from 'hooks/drives/useDriveText';
import type { ResolvedMemory } from 'store/queries/memoryQueries';
import { colors, radius } from 'theme';

const PREVIEW_SIZE = 48;

const MEMORY_ICONS: Record<MemoryKind, IconGlyph> = {
  photo: 'camera',
  video: 'videocam',
  note: 'document-text',
};

interface Props {
  memory: ResolvedMemory;
  drive: Drive;
  onOpen: (memoryId: string) => void;
}

export function MemoryCard({ memory, drive, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const pinText = useDriveText().formatPin(memory, drive);
  const kindName = t(`memories.kinds.${memory.kind}`);

  return (
    <Card
      label={[kindName, memory.text, pinText].filter(Boolean).join(', ')}
      onPress={() => onOpen(memory.id)}
      isRow
    >
      {memory.kind === 'photo' && memory.uri ? (
        <Image
          source={{ uri: memory.uri }}
          resizeMethod='resize'
          style={styles.preview}
        />
      ) : (
        <IconDisc
          icon={MEMORY_ICONS[memory.kind]}
          tone='memory'
          size={PREVIEW_SIZE}
        />
      )}
      <View style={styles.text}>
        <AppText numberOfLines={2}>{memory.text ?? kindName}</AppText>
        <AppText variant='caption' color='textSecondary'>
          {pinText}
        </AppText>
      </View>
      <Icon name='chevron-forward' size={18} color='textSecondary' />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.sm,
    backgroundColor: colors.memoryContainer,
  },
  text: { flex: 1 },
});
