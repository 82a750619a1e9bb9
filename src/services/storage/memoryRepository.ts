import pLimit from 'p-limit';

import type { Memory, MemoryContent, MemoryPin } from 'domain/memories/memory';
import type { Database, SqlValue } from 'services/interfaces/database';
import type { MediaStore } from 'services/interfaces/mediaStore';

export type AddMemoryResult = 'added' | 'limitReached';

/** Keeps the memories' rows and their media files consistent. */
export interface MemoryRepository {
  countMemories(): Promise<number>;
  /** In the order of the drive. */
  listMemories(driveId: string): Promise<Memory[]>;
  /**
   * Adds the memory unless `maxCount` memories exist, and clears the pending pin.
   * After a rejection or 'limitReached' the same `content` can be passed again.
   */
  addMemory(
    pin: MemoryPin,
    content: MemoryContent,
    maxCount: number,
  ): Promise<AddMemoryResult>;
  /** Blank `text` removes a caption. */
  updateText(memoryId: string, text: string): Promise<void>;
  deleteMemory(memoryId: string): Promise<void>;
  /** Persists the pin of the memory being created, so that it outlives the process. */
  savePendingPin(pin: MemoryPin): Promise<void>;
  loadPendingPin(): Promise<MemoryPin | null>;
  clearPendingPin(): Promise<void>;
  /** Deletes the files that no memory refers to. Never rejects: the next call retries a failure. */
  deleteOrphanedFiles(): Promise<void>;
}

interface Dependencies {
  database: Database;
  mediaStore: MediaStore;
  generateId(): string;
}

const PIN_COLUMNS = 'drive_id, lat, lng, t, distance_m';
const PIN_FIELDS = 'drive_id AS driveId, lat, lng, t, distance_m AS distanceM';
const COUNT_MEMORIES = 'SELECT count(*) AS memoryCount FROM memories';
const CLEAR_PENDING_PIN = 'DELETE FROM pending_memories';

function serializePin(pin: MemoryPin): SqlValue[] {
  return [pin.driveId, pin.lat, pin.lng, pin.t, pin.distanceM];
}

export function createMemoryRepository({
  database,
  mediaStore,
  generateId,
}: Dependencies): MemoryRepository {
  // A file is unreferenced between its import and its insert, so cleanup must not run then.
  const runExclusively = pLimit(1);

  async function addMemory(
    pin: MemoryPin,
    content: MemoryContent,
    maxCount: number,
  ): Promise<AddMemoryResult> {
    const isNote = content.kind === 'note';
    const fileName = isNote ? null : await mediaStore.importFile(content.uri);
    const text = isNote ? content.text.trim() : null;

    return database.runTransaction(async (transaction) => {
      const [{ memoryCount }] = await transaction.query<{
        memoryCount: number;
      }>(COUNT_MEMORIES);
      if (memoryCount >= maxCount) return 'limitReached';
      await transaction.run(
        `INSERT INTO memories (id, kind, file_name, text, ${PIN_COLUMNS})
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [generateId(), content.kind, fileName, text, ...serializePin(pin)],
      );
      await transaction.run(CLEAR_PENDING_PIN);
      return 'added';
    });
  }

  async function deleteUnreferencedFiles(): Promise<void> {
    const rows = await database.query<{ fileName: string }>(
      'SELECT file_name AS fileName FROM memories WHERE file_name IS NOT NULL',
    );
    const referencedNames = new Set(rows.map((row) => row.fileName));
    for (const fileName of await mediaStore.listFileNames()) {
      if (!referencedNames.has(fileName)) await mediaStore.deleteFile(fileName);
    }
  }

  async function deleteOrphanedFiles(): Promise<void> {
    try {
      await runExclusively(deleteUnreferencedFiles);
    } catch (error) {
      console.warn('Deleting unreferenced media files failed', error);
    }
  }

  return {
    async countMemories() {
      const [row] = await database.query<{ memoryCount: number }>(
        COUNT_MEMORIES,
      );
      return row.memoryCount;
    },
    listMemories: (driveId) =>
      database.query<Memory>(
        `SELECT id, kind, file_name AS fileName, text, ${PIN_FIELDS}
         FROM memories WHERE drive_id = ? ORDER BY t, rowid`,
        [driveId],
      ),
    addMemory: (pin, content, maxCount) =>
      runExclusively(addMemory, pin, content, maxCount),
    updateText: (memoryId, text) =>
      database.run('UPDATE memories SET text = ? WHERE id = ?', [
        text.trim() || null,
        memoryId,
      ]),
    async deleteMemory(memoryId) {
      await database.run('DELETE FROM memories WHERE id = ?', [memoryId]);
      await deleteOrphanedFiles();
    },
    savePendingPin: (pin) =>
      database.run(
        `INSERT OR REPLACE INTO pending_memories (id, ${PIN_COLUMNS})
         VALUES (1, ?, ?, ?, ?, ?)`,
        serializePin(pin),
      ),
    async loadPendingPin() {
      const [pin] = await database.query<MemoryPin>(
        `SELECT ${PIN_FIELDS} FROM pending_memories`,
      );
      return pin ?? null;
    },
    clearPendingPin: () => database.run(CLEAR_PENDING_PIN),
    deleteOrphanedFiles,
  };
}
