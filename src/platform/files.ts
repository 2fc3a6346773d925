/** Paths under this directory are in the system's cache, which it may empty between launches. */
export const CACHE_DIRECTORY = 'cache';

interface FileReader {
  /** Returns the next bytes, at most `maxByteCount`. The result is empty at the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's files. Paths are relative to the document directory. Writing replaces an existing file
 * and creates missing directories.
 */
export interface FileStore {
  /** Returns a URI for images, players and native modules. It is valid for this launch only. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  openWriter(path: string): Promise<FileWriter>;
  /** Copies the output of a picker, camera or recorder. */
  copyFromUri(uri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
}
