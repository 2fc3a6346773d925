import { getColors } from 'react-native-image-colors';
import type { CoverPalette } from '../coverPalette';

export const coverPalette: CoverPalette = {
  async getSwatches(imageUri) {
    const colors = await getColors(imageUri);
    if (colors.platform === 'ios') {
      return {
        dominant: colors.background,
        others: [colors.primary, colors.secondary, colors.detail],
      };
    }
    return {
      dominant: colors.dominant,
      others: [
        colors.vibrant,
        colors.darkVibrant,
        colors.muted,
        colors.darkMuted,
        colors.lightVibrant,
      ],
    };
  },
};
