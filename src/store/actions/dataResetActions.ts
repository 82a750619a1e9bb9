import { dataErased } from 'store/events';
import { storageApi } from 'store/queries/storageApi';
import type { AppThunk } from 'store/thunk';

/** Keeps the settings, the purchase and today's usage count. After a failure it can be run again. */
export function eraseUserData(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { recorder, database, mediaStore, gpxFiles },
  ) => {
    await recorder.discard();
    await database.eraseAllRows();
    dispatch(dataErased());
    dispatch(storageApi.util.invalidateTags(['Routes', 'Drives', 'Memories']));
    await mediaStore.deleteAllFiles();
    await gpxFiles.deleteExports();
  };
}
