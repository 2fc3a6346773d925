import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from '../temporaryFiles';

/** Each Expo library creates its directory on demand. expo-audio has one name per platform. */
const OUTPUT_DIRECTORY_NAMES = [
  'Audio',
  'Camera',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export const temporaryFiles: TemporaryFiles = {
  async deleteFile(uri) {
    // Resolving inside the cache ensures that no URI can delete the reader's original.
    const [directoryName = '', fileName] = uri.split('/').slice(-2);
    if (fileName && OUTPUT_DIRECTORY_NAMES.includes(directoryName)) {
      deleteIfExists(new File(Paths.cache, directoryName, fileName));
    }
  },
  async deleteAllFiles() {
    for (const name of OUTPUT_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
