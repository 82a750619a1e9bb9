/** The app's private directory of photos and videos. */
export interface MediaStore {
  /**
   * Moves a temporary file into the directory and returns its file name there.
   * Repeating the call returns the same name, so a failed save can be retried.
   */
  importFile(sourceUri: string): Promise<string>;
  /** A URI to display the file, valid for this launch only; null when the file is missing. */
  resolveUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** @param fileName A name from `listFileNames`. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
