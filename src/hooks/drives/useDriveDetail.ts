import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetOption } from 'components/feedback/OptionSheet';
import { showToast } from 'components/feedback/toasts';
import { MAX_NAME_LENGTH } from 'domain/routes/route';
import { createRouteFromDrive } from 'domain/statistics/driveDetail';
import {
  findNearestSample,
  type ProfileSample,
} from 'domain/statistics/driveProfile';
import { hasFeature } from 'domain/tiers/limits';
import { useAppSelector } from 'hooks/common/useAppStore';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useGpxExport } from 'hooks/gpx/useGpxExport';
import { useMemoryCapture } from 'hooks/memories/useMemoryCapture';
import { useRouteRecording } from 'hooks/record/useRouteRecording';
import {
  useDeleteDriveMutation,
  useRenameDriveMutation,
} from 'store/queries/driveQueries';
import { selectTier } from 'store/slices/tierSlice';

import type { StoredDrive } from './useStoredDrive';

type DriveAction = 'rename' | 'export' | 'delete';

export interface DriveDetail {
  /** False for a drive that never moved, which has no line, charts or export. */
  hasTrack: boolean;
  /** The point selected on a chart. */
  cursor: ProfileSample | null;
  /** Null clears the selection. */
  moveCursor(distanceM: number | null): void;
  addMemoryAt(sample: ProfileSample): void;
  openMemory(memoryId: string): void;
  driveAgain(): void;
  openActions(): void;
}

export function useDriveDetail({ drive, track }: StoredDrive): DriveDetail {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, driveRepository, generateId } = useServices();
  const { chooseOption, confirmAction, requestText } = useSheets();
  const { exportDrive } = useGpxExport();
  const { addMemory } = useMemoryCapture();
  const { recordRoute } = useRouteRecording();
  const canExport = hasFeature(useAppSelector(selectTier), 'gpx');
  const [renameDrive] = useRenameDriveMutation();
  const [deleteDrive] = useDeleteDriveMutation();
  const [cursorDistanceM, setCursorDistanceM] = useState<number | null>(null);
  const hasTrack = track.profile.length > 1;

  function requestName(): Promise<unknown> {
    return requestText({
      title: t('drives.detail.renameTitle'),
      label: t('drives.detail.nameLabel'),
      initialText: drive.name,
      maxLength: MAX_NAME_LENGTH,
      onSubmit: (name) => renameDrive({ id: drive.id, name }).unwrap(),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('drives.detail.deleteTitle'),
      message: t('drives.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteDrive(drive.id);
    if (error)
      return showToast({
        tone: 'error',
        message: t('drives.detail.deleteFailed'),
      });
    showToast({ tone: 'success', message: t('drives.detail.deleted') });
    navigation.goBack();
  }

  async function openActions(): Promise<void> {
    const options: SheetOption<DriveAction>[] = [
      { value: 'rename', title: t('common.rename'), icon: 'pencil' },
      {
        value: 'export',
        title: t('drives.detail.exportGpx'),
        subtitle: canExport ? undefined : t('drives.detail.proOnly'),
        icon: canExport ? 'download-outline' : 'lock-closed',
      },
      {
        value: 'delete',
        title: t('drives.detail.delete'),
        icon: 'trash-outline',
        tone: 'error',
      },
    ];
    const action = await chooseOption({
      title: drive.name,
      options: options.filter(({ value }) => hasTrack || value !== 'export'),
    });
    if (action === 'rename') await requestName();
    if (action === 'export')
      await exportDrive(drive, () => driveRepository.loadTrackPoints(drive.id));
    if (action === 'delete') await confirmDeletion();
  }

  return {
    hasTrack,
    cursor:
      cursorDistanceM === null
        ? null
        : findNearestSample(track.profile, cursorDistanceM),
    moveCursor: setCursorDistanceM,
    addMemoryAt(sample) {
      // The cursor's marker would cover the new pin.
      setCursorDistanceM(null);
      void addMemory({
        driveId: drive.id,
        position: sample,
        distanceM: sample.distanceM,
        timeMs: sample.t,
      });
    },
    openMemory: (memoryId) =>
      navigation.navigate('MemoryViewer', { driveId: drive.id, memoryId }),
    driveAgain: () =>
      recordRoute(
        createRouteFromDrive(drive, track, {
          id: generateId(),
          createdAt: new Date(clock.getTime()).toISOString(),
        }),
      ),
    openActions,
  };
}
