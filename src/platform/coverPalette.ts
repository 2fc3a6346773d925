import type { CoverSwatches } from '@/domain/books/spineColor';

export interface CoverPalette {
  getSwatches(imageUri: string): Promise<CoverSwatches>;
}
