import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from 'components/feedback/toasts';
import { MAX_MEMORY_TEXT_LENGTH, type Memory } from 'domain/memories/memory';
import { useSheets } from 'hooks/common/useSheets';
import {
  useDeleteMemoryMutation,
  useUpdateMemoryTextMutation,
} from 'store/queries/memoryQueries';

interface MemoryViewer {
  /** Of the memory on show; -1 between its deletion and the closing of the screen. */
  index: number;
  editLabel: string;
  showMemory(memoryId: string): void;
  editText(): void;
  confirmDeletion(): void;
}

function getEditLabelKey(
  memory: Memory | undefined,
): 'editNote' | 'editCaption' | 'addCaption' {
  if (memory?.kind === 'note') return 'editNote';
  return memory?.text ? 'editCaption' : 'addCaption';
}

export function useMemoryViewer(
  memories: readonly Memory[],
  initialMemoryId: string,
): MemoryViewer {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, requestText } = useSheets();
  const [updateMemoryText] = useUpdateMemoryTextMutation();
  const [deleteMemory] = useDeleteMemoryMutation();
  const [memoryId, setMemoryId] = useState(initialMemoryId);
  const index = memories.findIndex(({ id }) => id === memoryId);
  const editLabel = t(`memories.viewer.${getEditLabelKey(memories[index])}`);

  async function editText(): Promise<void> {
    const { id, kind, text } = memories[index];
    await requestText({
      title: editLabel,
      label: t(
        kind === 'note' ? 'memories.kinds.note' : 'memories.viewer.caption',
      ),
      initialText: text ?? '',
      maxLength: MAX_MEMORY_TEXT_LENGTH,
      isMultiline: true,
      isEmptyAllowed: kind !== 'note',
      onSubmit: (newText) => updateMemoryText({ id, text: newText }).unwrap(),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('memories.viewer.deleteTitle'),
      message: t('memories.viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteMemory(memoryId);
    if (error)
      return showToast({
        tone: 'error',
        message: t('memories.viewer.deleteFailed'),
      });
    showToast({ tone: 'success', message: t('memories.viewer.deleted') });
    navigation.goBack();
  }

  return {
    index,
    editLabel,
    showMemory: setMemoryId,
    editText,
    confirmDeletion,
  };
}
