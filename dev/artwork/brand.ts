import sharp, { type Sharp } from 'sharp';

import { leafMark } from '@/theme/leafMark';

import { createSvg } from './svg';

interface BrandImage {
  size: number;
  /** Width of the mark as a fraction of `size`. */
  markScale: number;
  background: 'square' | 'rounded' | 'transparent';
}

// Android masks adaptive icons to a circle of 66/108 of the width, which limits `markScale`.
export const BRAND_IMAGES: Record<string, BrandImage> = {
  icon: { size: 1024, markScale: 0.6, background: 'square' },
  'adaptive-icon': { size: 1024, markScale: 0.4, background: 'transparent' },
  'adaptive-icon-background': { size: 1024, markScale: 0, background: 'square' },
  'monochrome-icon': { size: 1024, markScale: 0.4, background: 'transparent' },
  'notification-icon': { size: 96, markScale: 0.92, background: 'transparent' },
  'splash-icon': { size: 1024, markScale: 0.6, background: 'rounded' },
  favicon: { size: 48, markScale: 0.68, background: 'rounded' },
};

export function renderBrandImage({ size, markScale, background }: BrandImage): Sharp {
  const markSize = size * markScale;
  const offset = (size - markSize) / 2;
  const gradient = `
    <linearGradient id="primary" x2="1" y2="1">
      <stop stop-color="#6200ee"/><stop offset="1" stop-color="#8a2be2"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${background === 'rounded' ? '23%' : 0}" fill="url(#primary)"/>`;
  const mark = `
    <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}" viewBox="${leafMark.viewBox}">
      <path d="${leafMark.path}" fill="#fff"/>
    </svg>`;
  const image = sharp(createSvg(size, size, background === 'transparent' ? mark : gradient + mark));
  // The App Store rejects an icon that has an alpha channel.
  return (background === 'square' ? image.removeAlpha() : image).png({
    compressionLevel: 9,
    adaptiveFiltering: true,
  });
}
