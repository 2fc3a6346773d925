import { colord } from 'colord';
import type { CoverPalette } from '@/platform/coverPalette';

const SAMPLE_SIZE = 64;

/**
 * Ranks a cover's colours by area. The web build of react-native-image-colors is not used, because
 * its `dominant` is the last swatch instead of the most populous one.
 */
export const browserCoverPalette: CoverPalette = {
  async getSwatches(imageUri) {
    const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
    const context = new OffscreenCanvas(SAMPLE_SIZE, SAMPLE_SIZE).getContext('2d', {
      willReadFrequently: true,
    })!;
    context.drawImage(bitmap, 0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
    const { data } = context.getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);

    const buckets = new Map<number, { r: number; g: number; b: number; count: number }>();
    for (let offset = 0; offset < data.length; offset += 4) {
      const [r = 0, g = 0, b = 0] = data.subarray(offset, offset + 3);
      const key = ((r >> 4) << 8) | ((g >> 4) << 4) | (b >> 4);
      const sum = buckets.get(key) ?? { r: 0, g: 0, b: 0, count: 0 };
      buckets.set(key, { r: sum.r + r, g: sum.g + g, b: sum.b + b, count: sum.count + 1 });
    }
    const [dominant, ...others] = [...buckets.values()]
      .sort((left, right) => right.count - left.count)
      .filter(({ count }, index) => index === 0 || count >= SAMPLE_SIZE ** 2 / 100)
      .map(({ r, g, b, count }) => colord({ r: r / count, g: g / count, b: b / count }).toHex());
    return { dominant: dominant!, others };
  },
};
