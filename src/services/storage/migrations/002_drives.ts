export const CREATE_DRIVES: string[] = [
  // A finished drive's row holds all that lists and statistics show, so they read no track points.
  // route_id has no foreign key: a drive outlives its route, which may never have been saved.
  `CREATE TABLE drives (
    id TEXT PRIMARY KEY NOT NULL,
    route_id TEXT,
    name TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    utc_offset_minutes INTEGER NOT NULL,
    local_month TEXT GENERATED ALWAYS AS
      (strftime('%Y-%m', started_at, utc_offset_minutes || ' minutes')) STORED,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    sample_sec INTEGER NOT NULL,
    distance_m REAL NOT NULL DEFAULT 0,
    moving_s REAL NOT NULL DEFAULT 0,
    max_speed_ms REAL NOT NULL DEFAULT 0,
    ascent_m REAL NOT NULL DEFAULT 0,
    thumbnail_polyline TEXT NOT NULL DEFAULT '',
    thumbnail_gap_indexes TEXT NOT NULL DEFAULT '[]'
  )`,
  `CREATE INDEX drives_by_month
    ON drives (state, local_month, started_at, id, distance_m, moving_s)`,
  // A drive in progress holds its samples as reported. Finishing replaces them with the filtered track.
  `CREATE TABLE track_points (
    drive_id TEXT NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    alt_m REAL,
    speed_ms REAL NOT NULL,
    acc_m REAL NOT NULL,
    PRIMARY KEY (drive_id, t)
  ) WITHOUT ROWID`,
  // The two tables below are separate because the checkpoint is rewritten at every sample, and a
  // planned route can be megabytes long.
  `CREATE TABLE recording_checkpoints (
    drive_id TEXT PRIMARY KEY NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
    checkpoint_json TEXT NOT NULL
  )`,
  `CREATE TABLE planned_routes (
    drive_id TEXT PRIMARY KEY NOT NULL REFERENCES drives (id) ON DELETE CASCADE,
    route_json TEXT NOT NULL
  )`,
];
