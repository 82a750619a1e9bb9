import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from 'components/feedback/Sheet';
import { Button } from 'components/ui/Button';
import { useLiveRecording } from 'hooks/record/useLiveRecording';

import { RecordingMetrics } from './RecordingMetrics';

export type RecoveryChoice = 'resume' | 'finish';

interface Props {
  /** Null leaves the drive as it is; Record then offers the same choice. */
  onClose: (choice: RecoveryChoice | null) => void;
}

export function RecoverySheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const recording = useLiveRecording(true);
  // Android keeps recording after the app is swiped away, so the drive may never have stopped.
  const kind = recording.signal === 'good' ? 'running' : 'interrupted';
  return (
    <Sheet
      icon='radio-button-on'
      title={t(`recording.recovery.${kind}Title`)}
      message={t(`recording.recovery.${kind}Message`, {
        name: recording.snapshot?.name ?? '',
      })}
      onDismiss={() => onClose(null)}
    >
      <RecordingMetrics recording={recording} isCompact />
      <Button
        isLarge
        icon='play'
        label={t('recording.controls.resume')}
        onPress={() => onClose('resume')}
      />
      <Button
        isLarge
        variant='secondary'
        icon='flag'
        label={t('recording.recovery.finish')}
        onPress={() => onClose('finish')}
      />
    </Sheet>
  );
}
