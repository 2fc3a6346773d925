import type { FileStore } from '@/platform/files';

/** Persists the content of `path`; null deletes it. */
export type PersistFile = (path: string, blob: Blob | null) => Promise<void>;

const toBlob = (bytes: Uint8Array) => new Blob([bytes as Uint8Array<ArrayBuffer>]);

/** A file store of blobs. Its URIs are object URLs, which `fetch` reads in the browser and in Node. */
export function createFakeFiles(persistFile?: PersistFile) {
  const blobs = new Map<string, Blob>();
  const uris = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at path "${path}"`);
    return blob;
  }

  async function setBlob(path: string, blob: Blob | null): Promise<void> {
    await persistFile?.(path, blob);
    if (blob) blobs.set(path, blob);
    else blobs.delete(path);
  }

  const files: FileStore = {
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return `data:,${path}`;
      const uri = uris.get(blob) ?? URL.createObjectURL(blob);
      uris.set(blob, uri);
      return uri;
    },
    getSize: async (path) => blobs.get(path)?.size ?? null,
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) => setBlob(path, toBlob(bytes)),
    async openReader(path) {
      const blob = getBlob(path);
      let offset = 0;
      return {
        read: async (maxByteCount) =>
          new Uint8Array(await blob.slice(offset, (offset += maxByteCount)).arrayBuffer()),
        close: async () => undefined,
      };
    },
    async openWriter(path) {
      const parts: Blob[] = [];
      await setBlob(path, new Blob());
      return {
        write: async (bytes) => void parts.push(toBlob(bytes)),
        close: () => setBlob(path, new Blob(parts)),
      };
    },
    copyFromUri: async (uri, path) => setBlob(path, await (await fetch(uri)).blob()),
    async moveFile(sourcePath, targetPath) {
      await setBlob(targetPath, getBlob(sourcePath));
      await setBlob(sourcePath, null);
    },
    deleteFile: (path) => setBlob(path, null),
    listFiles: async (directory) =>
      [...blobs.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),
  };

  return {
    ...files,
    blobs,
    getBlob,
    setBlob,
    /** Inverts `getUri`, for fakes of native modules that read or write a file by URI. */
    getPath: (uri: string) =>
      [...blobs].find(([, blob]) => uris.get(blob) === uri)?.[0] ?? uri.replace('data:,', ''),
  };
}
