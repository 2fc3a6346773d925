/** The files that the recorder, the camera, the photo editor and the pickers leave in the cache. */
export interface TemporaryFiles {
  /** Succeeds if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
