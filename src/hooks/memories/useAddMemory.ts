import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import type {
  MemoryContent,
  MemoryPin,
  PickedMedia,
} from 'domain/memories/memory';
import { getRemainingQuota, TIER_LIMITS } from 'domain/tiers/limits';
import { useServices } from 'hooks/common/useServices';
import { useSheets } from 'hooks/common/useSheets';
import { useSingleFlight } from 'hooks/common/useSingleFlight';
import { useProGate } from 'hooks/pro/useProGate';
import type { MediaSource } from 'services/interfaces/mediaPicker';
import {
  useAddMemoryMutation,
  useCountMemoriesQuery,
} from 'store/queries/memoryQueries';

export type AddMemoryProblem =
  'denied' | 'pickFailed' | 'saveFailed' | 'limitReached' | 'textRequired';

interface AddMemoryState {
  /** Null while the note editor is closed. */
  noteText: string | null;
  /** Picked, but not yet stored: the save is running, failed or met the limit. */
  unsavedMedia: PickedMedia | null;
  problem: AddMemoryProblem | null;
  /** Infinity with Pro and while unknown. */
  remainingCount: number;
  isSaving: boolean;
  changeNote(text: string): void;
  pickMedia(source: MediaSource): void;
  saveMemory(content: MemoryContent): void;
  openSystemSettings(): void;
}

export function useAddMemory(
  pin: MemoryPin,
  initialMedia: PickedMedia | null,
): AddMemoryState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links, mediaPicker, memoryRepository, system } = useServices();
  const { confirmAction } = useSheets();
  const { tier, showProPrompt } = useProGate();
  const { data: memoryCount } = useCountMemoriesQuery();
  const [addMemory] = useAddMemoryMutation();
  const [noteText, setNoteText] = useState<string | null>(null);
  const [unsavedMedia, setUnsavedMedia] = useState(initialMedia);
  const [problem, setProblem] = useState<AddMemoryProblem | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const hasUnsavedContent =
    !isSaved && Boolean(unsavedMedia ?? noteText?.trim());

  const [saveMemory, isSaving] = useSingleFlight(
    async (content: MemoryContent) => {
      if (isSaved) return;
      if (content.kind !== 'note') setUnsavedMedia(content);
      else if (content.text.trim() === '') return setProblem('textRequired');

      const { data: result } = await addMemory({
        pin,
        content,
        maxCount: TIER_LIMITS[tier].memories,
      });
      if (result !== 'added') {
        setProblem(result ?? 'saveFailed');
        if (result === 'limitReached') void showProPrompt('memories');
        return;
      }
      system.playHaptic();
      showToast({
        tone: 'success',
        message: t('memories.add.added', {
          kind: t(`memories.kinds.${content.kind}`),
        }),
      });
      setIsSaved(true);
    },
  );

  const [pickMedia] = useSingleFlight(async (source: MediaSource) => {
    setProblem(null);
    const result = await mediaPicker.pickMedia(source).catch(() => null);
    if (!result) setProblem('pickFailed');
    else if (result.status === 'denied') setProblem('denied');
    else if (result.status === 'picked') await saveMemory(result.media);
  });

  function discardDraft(): void {
    memoryRepository
      .clearPendingPin()
      .catch((error: unknown) =>
        console.warn('Clearing the pending pin failed', error),
      );
    void memoryRepository.deleteOrphanedFiles();
  }

  usePreventRemove(hasUnsavedContent, async ({ data }) => {
    const isDiscarded = await confirmAction({
      title: t('memories.add.discardTitle'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('memories.add.keep'),
      isDestructive: true,
      isLarge: true,
    });
    if (!isDiscarded) return;
    discardDraft();
    navigation.dispatch(data.action);
  });

  // Not on unmount: that also happens when Android destroys the activity, and the pin must survive it.
  const handleRemoval = useEffectEvent(() => {
    if (!hasUnsavedContent && !isSaved) discardDraft();
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => handleRemoval()),
    [navigation],
  );

  // The screen can close only after a render has lifted the guard above.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    noteText,
    unsavedMedia,
    problem,
    remainingCount:
      memoryCount === undefined
        ? Infinity
        : getRemainingQuota(tier, 'memories', memoryCount),
    isSaving: isSaving || isSaved,
    changeNote(text) {
      setNoteText(text);
      setProblem(null);
    },
    pickMedia,
    saveMemory,
    openSystemSettings: () =>
      links
        .openSystemSettings()
        .catch(() =>
          showToast({ tone: 'error', message: t('recording.errors.settings') }),
        ),
  };
}
