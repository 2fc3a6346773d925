import type { Dependencies } from './serviceContext';

export const MEDIA_DIRECTORY = 'media';

/** Covers, photos and recordings. A stored file has a unique name and never changes. */
export interface MediaService {
  getUri(path: string): string;
  /** Stores a JPEG of at most `maxSize` pixels per side and returns its path. */
  savePhoto(uri: string, maxSize: number): Promise<string>;
  saveFile(uri: string, extension: string): Promise<string>;
  saveBytes(bytes: Uint8Array, extension: string): Promise<string>;
  /** Call after the transaction that removed the last reference has committed. Never rejects. */
  deleteFiles(paths: (string | null)[]): Promise<void>;
  /** Runs `task`, and deletes the file at `path` if it rejects. */
  deleteFileOnFailure<Result>(path: string, task: () => Promise<Result>): Promise<Result>;
  /** Deletes the output of the recorder, the camera, the photo editor or a picker. Never rejects. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Call at launch, when no screen holds a temporary file. Never rejects. */
  deleteAllTemporaryFiles(): Promise<void>;
}

export function createMediaService({
  createId,
  files,
  photos,
  temporaryFiles,
}: Dependencies<'createId' | 'files' | 'photos' | 'temporaryFiles'>): MediaService {
  const createPath = (extension: string) => `${MEDIA_DIRECTORY}/${createId()}.${extension}`;
  const deleteTemporaryFile = (uri: string) =>
    temporaryFiles.deleteFile(uri).catch(() => undefined);

  async function deleteFiles(paths: (string | null)[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => path && files.deleteFile(path)));
  }

  async function saveFile(uri: string, extension: string): Promise<string> {
    const path = createPath(extension);
    await files.copyFromUri(uri, path);
    return path;
  }

  return {
    getUri: (path) => files.getUri(path),
    async savePhoto(uri, maxSize) {
      const resized = await photos.editPhoto(uri, { maxSize });
      return saveFile(resized.uri, 'jpg').finally(() => deleteTemporaryFile(resized.uri));
    },
    saveFile,
    async saveBytes(bytes, extension) {
      const path = createPath(extension);
      await files.writeBytes(path, bytes);
      return path;
    },
    deleteFiles,
    async deleteFileOnFailure(path, task) {
      try {
        return await task();
      } catch (error) {
        await deleteFiles([path]);
        throw error;
      }
    },
    deleteTemporaryFile,
    deleteAllTemporaryFiles: () => temporaryFiles.deleteAllFiles().catch(() => undefined),
  };
}
