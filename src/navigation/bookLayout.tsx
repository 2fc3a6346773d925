import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { hasErrorCode } from '@/domain/appError';
import { useBookQuery } from '@/hooks/queries/bookQueries';

function BookGuard({ bookId, children }: { bookId: string; children: ReactElement }) {
  const query = useBookQuery(bookId);
  if (!hasErrorCode(query.error, 'bookNotFound')) return children;
  return (
    <Screen>
      <QueryView query={query} />
    </Screen>
  );
}

/** The `layout` of a screen that does not load its book. It replaces the screen if the book is deleted. */
export function renderBookLayout({
  route,
  children,
}: {
  route: { params: { bookId?: string } };
  children: ReactElement;
}) {
  const { bookId } = route.params;
  return bookId ? <BookGuard bookId={bookId}>{children}</BookGuard> : children;
}
