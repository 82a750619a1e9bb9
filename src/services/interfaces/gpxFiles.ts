export interface PickedFile {
  uri: string;
  fileName: string;
}

export interface GpxFiles {
  /**
   * Offers files of every type, because providers mislabel GPX.
   * @returns A temporary copy of the file, or null when the user cancels.
   */
  pickFile(): Promise<PickedFile | null>;
  /** Rejects when the file is missing or access to it has expired. */
  getSizeBytes(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Deletes the copy that the picker or "Open with" made. Never deletes the user's original. */
  deleteTemporaryCopy(uri: string): Promise<void>;
  /** Opens the share sheet. Also resolves when the user cancels; rejects while a sheet is open. */
  shareFile(fileName: string, content: string): Promise<void>;
  /** Called at launch, because a recipient may read an export after the share sheet has closed. */
  deleteExports(): Promise<void>;
}
