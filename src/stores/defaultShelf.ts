import { createStore } from 'zustand';
import type { Shelf } from '@/domain/books/book';

/** The shelf preselected for the next new book: the last one that the reader added to or tapped. */
export const defaultShelfStore = createStore<{ shelf: Shelf }>(() => ({ shelf: 'toRead' }));
