import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { formatElapsedTime } from 'domain/units/duration';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { useRecordingBar } from 'hooks/record/useRecordingBar';
import { colors, sizes, spacing, TONES } from 'theme';

import { PHASE_LOOKS } from './RecordingBadges';

/** Shows the drive in progress below the other screens, and returns to it. */
export function RecordingBar(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const insets = useSafeAreaInsets();
  const { recording, openRecord } = useRecordingBar();
  if (!recording?.snapshot || !recording.phase) return null;

  const { icon, tone } = PHASE_LOOKS[recording.phase];
  const { content, container } = TONES[tone];
  const phaseKey = recording.isWriteFailing
    ? 'recording.bar.notSaving'
    : (`recording.phase.${recording.phase}` as const);
  const phase = t(
    recording.isFinishing ? 'recording.controls.saving' : phaseKey,
  );
  const summary = `${formatElapsedTime(recording.elapsedMs / 1000)} · ${formatDistance(recording.snapshot.distanceM, 1).text}`;
  return (
    <Touchable
      aria-label={t('recording.bar.label', { phase, summary })}
      onPress={openRecord}
      style={[
        styles.bar,
        {
          minHeight: sizes.touchTarget + insets.bottom,
          paddingBottom: insets.bottom,
          backgroundColor: colors[container],
        },
      ]}
    >
      <Icon
        name={recording.isWriteFailing ? 'alert-circle' : icon}
        size={18}
        color={content}
      />
      <AppText variant='label' color={content} style={styles.phase}>
        {phase}
      </AppText>
      <AppText variant='bodyStrong' style={styles.summary}>
        {summary}
      </AppText>
      <Icon name='chevron-forward' size={18} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  phase: { flexGrow: 1 },
  summary: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
