import type { TemporaryFiles } from '@/platform/temporaryFiles';

/** A temporary file is an object URL here, so reading a deleted one fails as it does on a phone. */
export function createFakeTemporaryFiles() {
  const deletedUris = new Set<string>();
  const temporaryFiles: TemporaryFiles = {
    async deleteFile(uri) {
      URL.revokeObjectURL(uri);
      deletedUris.add(uri);
    },
    // No object URL survives a relaunch.
    deleteAllFiles: async () => undefined,
  };
  return { ...temporaryFiles, deletedUris };
}
