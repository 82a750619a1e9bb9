export const CREATE_ROUTES: string[] = [
  // The large columns come last, so that SQLite lists routes without reading their overflow pages.
  `CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    source TEXT NOT NULL,
    distance_m REAL NOT NULL,
    duration_s REAL,
    thumbnail TEXT NOT NULL,
    details TEXT NOT NULL,
    polyline TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE privacy_zone_offset (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    bearing_fraction REAL NOT NULL,
    area_fraction REAL NOT NULL
  ) STRICT`,
];
