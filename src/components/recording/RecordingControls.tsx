import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import { TIER_LIMITS } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import type { RecordScreenState } from 'hooks/record/useRecordScreen';
import { selectTier } from 'store/slices/tierSlice';
import { spacing } from 'theme';

interface Props extends RecordScreenState {
  hasMemoryButton: boolean;
}

export function RecordingControls({
  recording: { phase },
  isStarting,
  isFinishing,
  hasMemoryButton,
  start,
  togglePause,
  stop,
  addMemory,
}: Props): ReactElement {
  const { t } = useTranslation();
  const limitS = TIER_LIMITS[useAppSelector(selectTier)].recordingSeconds;

  if (!phase) {
    return (
      <>
        {Number.isFinite(limitS) && (
          <AppText variant='caption' color='textSecondary' isCentered>
            {t('recording.freeLimitNote', { hours: limitS / 3600 })}
          </AppText>
        )}
        <Button
          isLarge
          icon='radio-button-on'
          label={t('recording.controls.start')}
          isBusy={isStarting}
          onPress={start}
        />
      </>
    );
  }

  const isRecording = phase === 'recording';
  return (
    <>
      {hasMemoryButton && (
        <Button
          isLarge
          variant='secondary'
          icon='camera-outline'
          label={t('recording.controls.addMemory')}
          onPress={addMemory}
        />
      )}
      <View style={styles.row}>
        <Button
          isLarge
          icon={isRecording ? 'pause' : 'play'}
          label={t(
            isRecording
              ? 'recording.controls.pause'
              : 'recording.controls.resume',
          )}
          onPress={togglePause}
          style={styles.button}
        />
        <Button
          isLarge
          variant='danger'
          icon='stop'
          label={t('recording.controls.stop')}
          isBusy={isFinishing}
          onPress={stop}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
