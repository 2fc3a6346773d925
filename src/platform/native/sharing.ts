import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../sharing';
import { files } from './files';

export const sharing: Sharing = {
  shareFile: (path, mimeType) => shareAsync(files.getUri(path), { mimeType }),
  shareText: async (message) => void (await Share.share({ message })),
};
