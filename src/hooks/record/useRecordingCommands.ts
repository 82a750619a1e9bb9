import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type { Route } from 'domain/routes/route';
import { useAppDispatch } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import {
  finishDrive,
  resumeDrive,
  startDrive,
} from 'store/actions/recordingActions';

type Command = 'start' | 'pause' | 'resume' | 'finish';

/** Each shows its own failure, and resolves with false after one. */
export interface RecordingCommands {
  start(route: Route | null): Promise<boolean>;
  pause(): Promise<boolean>;
  resume(): Promise<boolean>;
  finish(): Promise<boolean>;
  finishAndOpen(): Promise<boolean>;
}

export function useRecordingCommands(): RecordingCommands {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { recorder, system } = useServices();

  function runCommand(
    command: Command,
    operation: () => Promise<unknown>,
  ): Promise<boolean> {
    system.playHaptic();
    return operation().then(
      () => true,
      () => {
        showToast({ tone: 'error', message: t(`recording.errors.${command}`) });
        return false;
      },
    );
  }

  function openDrive(driveId: string | null): void {
    if (driveId) navigation.navigate('DriveDetail', { driveId });
    else showToast({ tone: 'primary', message: t('recording.stop.empty') });
  }

  return {
    start: (route) => runCommand('start', () => dispatch(startDrive(route))),
    pause: () => runCommand('pause', () => recorder.pause()),
    resume: () => runCommand('resume', () => dispatch(resumeDrive())),
    finish: () => runCommand('finish', () => dispatch(finishDrive())),
    finishAndOpen: () =>
      runCommand('finish', () => dispatch(finishDrive()).then(openDrive)),
  };
}
