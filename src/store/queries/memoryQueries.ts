import type { Memory, MemoryContent, MemoryPin } from 'domain/memories/memory';
import type { AddMemoryResult } from 'services/storage/memoryRepository';

import { storageApi } from './storageApi';

export interface ResolvedMemory extends Memory {
  /** Null for a note, and when the file is missing. */
  uri: string | null;
}

interface NewMemory {
  pin: MemoryPin;
  content: MemoryContent;
  maxCount: number;
}

export const {
  useListMemoriesQuery,
  useCountMemoriesQuery,
  useAddMemoryMutation,
  useUpdateMemoryTextMutation,
  useDeleteMemoryMutation,
} = storageApi.injectEndpoints({
  endpoints: (build) => ({
    listMemories: build.query<ResolvedMemory[], string>({
      query:
        (driveId) =>
        async ({ memoryRepository, mediaStore }) =>
          Promise.all(
            (await memoryRepository.listMemories(driveId)).map(
              async (memory) => ({
                ...memory,
                uri:
                  memory.fileName &&
                  (await mediaStore.resolveUri(memory.fileName)),
              }),
            ),
          ),
      providesTags: ['Memories'],
    }),
    countMemories: build.query<number, void>({
      query:
        () =>
        ({ memoryRepository }) =>
          memoryRepository.countMemories(),
      providesTags: ['Memories'],
    }),
    addMemory: build.mutation<AddMemoryResult, NewMemory>({
      query:
        ({ pin, content, maxCount }) =>
        ({ memoryRepository }) =>
          memoryRepository.addMemory(pin, content, maxCount),
      invalidatesTags: ['Memories'],
    }),
    updateMemoryText: build.mutation<null, { id: string; text: string }>({
      query:
        ({ id, text }) =>
        ({ memoryRepository }) =>
          memoryRepository.updateText(id, text),
      invalidatesTags: ['Memories'],
    }),
    deleteMemory: build.mutation<null, string>({
      query:
        (memoryId) =>
        ({ memoryRepository }) =>
          memoryRepository.deleteMemory(memoryId),
      invalidatesTags: ['Memories'],
    }),
  }),
});
