import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import { Card } from 'components/ui/Card';
import { GroupLabel } from 'components/ui/GroupLabel';
import type { IconGlyph } from 'components/ui/Icon';
import { IconDisc } from 'components/ui/IconDisc';
import type { MediaSource } from 'services/interfaces/mediaPicker';
import { spacing } from 'theme';

const CHOICES: { choice: MediaSource | 'note'; icon: IconGlyph }[] = [
  { choice: 'photoCamera', icon: 'camera' },
  { choice: 'videoCamera', icon: 'videocam' },
  { choice: 'library', icon: 'images' },
  { choice: 'note', icon: 'document-text' },
];

const QUICK_NOTES = ['bends', 'view', 'stop', 'surface'] as const;

interface Props {
  onPickMedia: (source: MediaSource) => void;
  onWriteNote: () => void;
  onQuickNote: (text: string) => void;
}

/** Every target is sized for gloves, and the ready-made notes need no keyboard. */
export function MemoryChoices({
  onPickMedia,
  onWriteNote,
  onQuickNote,
}: Props): ReactElement {
  const { t } = useTranslation();
  const quickNotes = QUICK_NOTES.map((key) =>
    t(`memories.add.quickNotes.${key}`),
  );

  return (
    <>
      <View style={[styles.grid, styles.tiles]}>
        {CHOICES.map(({ choice, icon }) => (
          <Card
            key={choice}
            label={t(`memories.add.${choice}`)}
            onPress={() =>
              choice === 'note' ? onWriteNote() : onPickMedia(choice)
            }
            style={[styles.cell, styles.tile]}
          >
            <IconDisc icon={icon} tone='memory' size={56} />
            <AppText variant='title' isCentered>
              {t(`memories.add.${choice}`)}
            </AppText>
          </Card>
        ))}
      </View>
      <GroupLabel title={t('memories.add.quickNotesTitle')} />
      <View style={styles.grid}>
        {quickNotes.map((text) => (
          <Button
            key={text}
            label={text}
            variant='secondary'
            isLarge
            onPress={() => onQuickNote(text)}
            style={styles.cell}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tiles: { flexGrow: 1, alignContent: 'stretch' },
  cell: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
