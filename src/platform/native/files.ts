import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { CACHE_DIRECTORY, type FileStore } from '../files';

const getRoot = (path: string) =>
  path.split('/')[0] === CACHE_DIRECTORY ? Paths.cache : Paths.document;

const toFile = (path: string) => new File(getRoot(path), path);

function prepareTarget(path: string): File {
  const file = toFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(path: string): File {
  const file = prepareTarget(path);
  file.create({ overwrite: true });
  return file;
}

export const files: FileStore = {
  getUri: (path) => toFile(path).uri,
  async getSize(path) {
    const file = toFile(path);
    return file.exists ? file.size : null;
  },
  readBytes: (path) => toFile(path).bytes(),
  writeBytes: async (path, bytes) => createEmptyFile(path).write(bytes),
  async openReader(path) {
    const handle = toFile(path).open(FileMode.ReadOnly);
    return {
      read: async (maxByteCount) => handle.readBytes(maxByteCount),
      close: async () => handle.close(),
    };
  },
  async openWriter(path) {
    const handle = createEmptyFile(path).open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
  copyFromUri: async (uri, path) => new File(uri).copy(prepareTarget(path), { overwrite: true }),
  moveFile: async (sourcePath, targetPath) =>
    toFile(sourcePath).move(prepareTarget(targetPath), { overwrite: true }),
  async deleteFile(path) {
    const file = toFile(path);
    if (file.exists) file.delete();
  },
  async listFiles(path) {
    const directory = new Directory(getRoot(path), path);
    if (!directory.exists) return [];
    return directory
      .list()
      .flatMap((entry) => (entry instanceof File ? `${path}/${entry.name}` : []));
  },
};
