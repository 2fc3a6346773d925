import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '@/contexts/services';
import type { NoteFilter, NoteReference } from '@/domain/notes/noteEntry';
import type { DraftTarget } from '@/services/notes/noteService';
import { cacheKeys } from './cacheKeys';
import { useLocalQuery } from './useLocalQuery';
import { usePagedLocalQuery } from './usePagedLocalQuery';

export function useNoteListQuery(filter: NoteFilter, pageSize?: number) {
  return usePagedLocalQuery(
    ['notes', 'list', filter, pageSize],
    ({ notes }, range) => notes.listEntries(filter, range),
    pageSize,
  );
}

/** Counts the notes, quotes and voice notes of a book or, without `bookId`, of the library. */
export function useNoteCountQuery(bookId?: string) {
  return useLocalQuery(['notes', 'count', bookId], ({ notes }) =>
    notes.countEntries({ bookIds: bookId ? [bookId] : undefined }),
  );
}

export function useNoteEntryQuery({ kind, id }: NoteReference) {
  return useLocalQuery(['notes', 'entry', kind, id], ({ notes }) => notes.findEntry({ kind, id }));
}

/** Loads once per editor: the editor's own writes must not replace the entry that it opened. */
export function useDraftQuery(target: DraftTarget) {
  const { notes } = useServices();
  return useQuery({
    queryKey: cacheKeys.external('notes', 'draft', useId(), target),
    queryFn: () => notes.openDraft(target),
    staleTime: Infinity,
    gcTime: 0,
  });
}
