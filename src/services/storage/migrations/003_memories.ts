export const CREATE_MEMORIES: string[] = [
  `CREATE TABLE memories (
    id TEXT PRIMARY KEY NOT NULL,
    drive_id TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'video', 'note')),
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    t TEXT NOT NULL,
    distance_m REAL NOT NULL,
    file_name TEXT UNIQUE,
    text TEXT,
    CHECK ((kind = 'note') = (file_name IS NULL))
  )`,
  `CREATE INDEX memories_by_drive ON memories (drive_id, t)`,
  // At most one row: the pin of the memory that the user is creating.
  `CREATE TABLE pending_memories (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    drive_id TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    t TEXT NOT NULL,
    distance_m REAL NOT NULL
  )`,
];
