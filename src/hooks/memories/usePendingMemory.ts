import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { useServices } from 'hooks/common/useServices';
import { useAddMemoryMutation } from 'store/queries/memoryQueries';

/**
 * At launch, saves the photo or video that was taken while Android had destroyed the activity,
 * and deletes the media files that an interrupted save or deletion left behind.
 */
export function usePendingMemory(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediaPicker, memoryRepository } = useServices();
  const [addMemory] = useAddMemoryMutation();

  const recoverMemory = useEffectEvent(async () => {
    await memoryRepository.deleteOrphanedFiles();
    const pin = await memoryRepository.loadPendingPin();
    if (!pin) return;
    const media = await mediaPicker.takePendingMedia().catch(() => {
      showToast({ tone: 'error', message: t('memories.add.recoveryFailed') });
      return null;
    });
    if (!media) return memoryRepository.clearPendingPin();

    // The limit was checked before the camera opened.
    const { error } = await addMemory({
      pin,
      content: media,
      maxCount: Infinity,
    });
    if (error)
      return navigation.navigate('AddMemory', { pin, unsavedMedia: media });
    showToast({
      tone: 'success',
      message: t('memories.add.added', {
        kind: t(`memories.kinds.${media.kind}`),
      }),
    });
  });

  useEffect(() => {
    recoverMemory().catch((error: unknown) =>
      console.warn('Recovering the pending memory failed', error),
    );
  }, []);
}
