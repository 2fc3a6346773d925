import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Book } from '@/domain/books/book';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

/** Explains why adding a book opened this one. It goes away once the book is moved or read. */
export function DuplicateNotice({ book, onRead }: { book: Book; onRead(): void }) {
  const { t } = useTranslation();
  const [{ shelf, lastActivityAt }] = useState(book);
  if (book.shelf !== shelf || book.lastActivityAt !== lastActivityAt) return null;
  return (
    <Notice
      icon="library-outline"
      title={t('reads.book.duplicateTitle')}
      message={t('reads.book.duplicateMessage', { shelf: t(`common.shelves.${shelf}`) })}
    >
      {shelf !== 'reading' && (
        <TextButton
          label={t(book.finishedReadCount > 0 ? 'reads.book.readAgain' : 'reads.book.startReading')}
          onPress={onRead}
        />
      )}
    </Notice>
  );
}
