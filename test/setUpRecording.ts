import { createDatabase } from 'services/storage/database';
import {
  parseDriveRow,
  selectTrackPoints,
  type DriveRow,
} from 'services/storage/driveRows';

import { createTestDatabase } from './createTestDatabase';
import { createTestRecorder } from './createTestRecorder';

/** A recorder on an in-memory database, with readers for what it has stored. */
export function setUpRecording() {
  const { database, keyStore, databaseFile } = createTestDatabase();
  const testRecorder = createTestRecorder(database);
  return {
    ...testRecorder,
    database,
    keyStore,
    databaseFile,
    /** A new process, which has not opened the database yet. */
    relaunch: () =>
      testRecorder.launch(createDatabase({ keyStore, databaseFile })),
    async readDrive() {
      const [row] = await database.query<DriveRow>('SELECT * FROM drives');
      return row && parseDriveRow(row);
    },
    readPoints: () => selectTrackPoints(database, 'drive-1'),
  };
}

export function collectEvents(recorder) {
  const events = [];
  recorder.subscribe((event) => events.push(event));
  return events;
}
