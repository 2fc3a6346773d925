import type { SpineBook } from '../books/spineLayout';

export const SHARE_LAYOUTS = ['shelf', 'stack'] as const;
export type ShareLayout = (typeof SHARE_LAYOUTS)[number];

export const SHARE_IMAGE_PIXELS = { width: 1080, height: 1440 };
export const MAX_SHARED_BOOKS = 400;

export interface ShareContent {
  year: number;
  finishedCount: number;
  pageCount: number;
  /** One per finished read, oldest first; at most the latest `MAX_SHARED_BOOKS`. */
  books: SpineBook[];
}
