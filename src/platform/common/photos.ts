import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError } from '@/domain/appError';
import type { Photos } from '../photos';

const JPEG_QUALITY = 0.82;

export const photos: Photos = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    // The picker reports a width of 0 or -1 for a file that it cannot decode.
    if (asset && asset.width <= 0) throw new AppError('photoUnreadable');
    return asset ?? null;
  },

  async editPhoto(uri, { rotationDegrees, crop, maxSize }) {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      if (rotationDegrees) context.rotate(rotationDegrees);
      if (crop) context.crop(crop);
      image = await context.renderAsync();
      const { width, height } = image;
      if (Math.max(width, height) > maxSize) {
        context.resize(width > height ? { width: maxSize } : { height: maxSize });
        const resized = await context.renderAsync();
        image.release();
        image = resized;
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A 48-megapixel bitmap holds about 190 MB of native memory until it is released.
      image?.release();
      context.release();
    }
  },
};
