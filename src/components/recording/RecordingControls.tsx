import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import { IconButton } from 'components/ui/IconButton';
import { FREE_LIMIT_HOURS } from 'domain/recording/recordingLimit';
import { useAppSelector } from 'hooks/common/useAppStore';
import type { RecordScreenState } from 'hooks/record/useRecordScreen';
import { selectTier } from 'store/slices/tierSlice';
import { spacing } from 'theme';

const TOGGLE_ICONS = { pause: 'pause', resume: 'play' } as const;

interface Props extends RecordScreenState {
  /** Fits the controls into one row. */
  isCompact: boolean;
}

export function RecordingControls({
  recording: { phase, isFinishing },
  isStarting,
  isLocatingMemory,
  isCompact,
  canNavigate,
  start,
  togglePause,
  stop,
  addMemory,
  navigateRest,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tier = useAppSelector(selectTier);

  if (isFinishing) {
    return (
      <Button
        isLarge
        isBusy
        variant='secondary'
        label={t('recording.controls.saving')}
        onPress={stop}
      />
    );
  }

  if (!phase) {
    return (
      <>
        {tier === 'free' && (
          <AppText variant='caption' color='textSecondary' isCentered>
            {t('recording.freeLimitNote', { hours: FREE_LIMIT_HOURS })}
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

  const toggle = phase === 'recording' ? 'pause' : 'resume';
  const buttonStyle = isCompact ? styles.compactButton : styles.button;
  return (
    <>
      {!isCompact && (
        <View style={styles.row}>
          <Button
            isLarge
            variant='secondary'
            icon='camera-outline'
            label={t('recording.controls.addMemory')}
            isBusy={isLocatingMemory}
            onPress={addMemory}
            style={buttonStyle}
          />
          {canNavigate && (
            <Button
              isLarge
              variant='secondary'
              icon='navigate-outline'
              label={t('recording.route.navigate')}
              onPress={navigateRest}
              style={buttonStyle}
            />
          )}
        </View>
      )}
      <View style={styles.row}>
        {isCompact && (
          <IconButton
            isLarge
            isFloating
            icon='camera-outline'
            label={t('recording.controls.addMemory')}
            onPress={addMemory}
          />
        )}
        <Button
          isLarge
          icon={isCompact ? undefined : TOGGLE_ICONS[toggle]}
          label={t(`recording.controls.${toggle}`)}
          onPress={togglePause}
          style={buttonStyle}
        />
        <Button
          isLarge
          variant='danger'
          icon={isCompact ? undefined : 'stop'}
          label={t('recording.controls.stop')}
          onPress={stop}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The minimum widths make the buttons equal, and large text still wraps them to the next row.
  button: { flexGrow: 1, minWidth: '48%' },
  compactButton: { flexGrow: 1, minWidth: '35%' },
});
