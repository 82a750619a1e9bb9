import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import {
  RecoverySheet,
  type RecoveryChoice,
} from 'components/recording/RecoverySheet';
import { useAppDispatch, useAppSelector } from 'hooks/common/useAppStore';
import { useMenuNavigation } from 'hooks/common/useMenuNavigation';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useProGate } from 'hooks/pro/useProGate';
import { connectRecorder } from 'store/actions/recordingActions';
import {
  limitStopSeen,
  recoveryOffered,
  selectHasActiveDrive,
} from 'store/slices/recordingSlice';

import { useRecordingCommands } from './useRecordingCommands';

/** How soon the limit or a failed write is handled while no fix arrives. */
const REFRESH_INTERVAL_MS = 5000;

/** Mirrors the recorder into the store, and shows what happened while no screen was mounted. */
export function useRecorderSync(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { recorder, system } = useServices();
  const { openSheet } = useSheets();
  const { openMenuScreen } = useMenuNavigation();
  const { tier, showProPrompt } = useProGate();
  const commands = useRecordingCommands();
  const hasActiveDrive = useAppSelector(selectHasActiveDrive);
  const isRecovered = useAppSelector((state) => state.recording.isRecovered);
  const hasUnseenLimitStop = useAppSelector(
    (state) => state.recording.hasUnseenLimitStop,
  );

  const offerRecovery = useEffectEvent(async () => {
    dispatch(recoveryOffered());
    const choice = await openSheet<RecoveryChoice>((close) => (
      <RecoverySheet onClose={close} />
    ));
    if (choice === 'finish') await commands.finishAndOpen();
    if (choice === 'resume') {
      openMenuScreen('Record');
      await commands.resume();
    }
  });

  const reportLimitStop = useEffectEvent(async () => {
    dispatch(limitStopSeen());
    if (tier === 'free') await showProPrompt('recordingSeconds');
    await recorder.acknowledgeLimitStop();
  });

  useEffect(() => {
    const disconnect = dispatch(connectRecorder());
    recorder
      .restore()
      .catch(() =>
        showToast({ tone: 'error', message: t('recording.errors.restore') }),
      );
    return disconnect;
  }, [dispatch, recorder, t]);

  useEffect(() => {
    if (!hasActiveDrive) return;
    const timer = setInterval(recorder.refresh, REFRESH_INTERVAL_MS);
    const unsubscribe = system.subscribeToForeground(recorder.refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [hasActiveDrive, recorder, system]);

  useEffect(() => {
    if (isRecovered) void offerRecovery();
  }, [isRecovered]);

  useEffect(() => {
    if (!hasUnseenLimitStop) return;
    reportLimitStop().catch((error: unknown) =>
      console.warn('Acknowledging the limit stop failed', error),
    );
  }, [hasUnseenLimitStop]);
}
