import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from 'components/ui/Badge';
import type { IconGlyph } from 'components/ui/Icon';
import type {
  RecordingPhase,
  SignalState,
} from 'domain/recording/recordingSnapshot';
import { spacing, type Tone } from 'theme';

export const PHASE_LOOKS: Record<
  RecordingPhase,
  { icon: IconGlyph; tone: Tone }
> = {
  recording: { icon: 'radio-button-on', tone: 'error' },
  paused: { icon: 'pause', tone: 'warning' },
  interrupted: { icon: 'alert-circle', tone: 'warning' },
};

const SIGNAL_TONES: Record<SignalState, Tone> = {
  good: 'success',
  searching: 'neutral',
  lost: 'warning',
};

interface Props {
  phase: RecordingPhase;
  signal: SignalState | null;
}

export function RecordingBadges({ phase, signal }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live='polite' style={styles.row}>
      {signal && (
        <Badge
          icon={signal === 'good' ? 'cellular' : undefined}
          tone={SIGNAL_TONES[signal]}
          label={t(`recording.signal.${signal}`)}
        />
      )}
      <Badge {...PHASE_LOOKS[phase]} label={t(`recording.phase.${phase}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '70%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
});
