import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Photos } from '../photos';

const JPEG_QUALITY = 0.82;

export const photos: Photos = {
  async pickPhoto() {
    return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0] ?? null;
  },

  async editPhoto(uri, { rotationDegrees, crop, maxSize }) {
    const context = ImageManipulator.manipulate(uri);
    if (rotationDegrees) context.rotate(rotationDegrees);
    if (crop) context.crop(crop);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxSize) {
      context.resize(image.width > image.height ? { width: maxSize } : { height: maxSize });
      image = await context.renderAsync();
    }
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  },
};
