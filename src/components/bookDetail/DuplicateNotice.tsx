import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadHistory } from '@/domain/reads/readHistory';
import { getStartReadingLabel } from '@/i18n/readLabels';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

interface DuplicateNoticeProps {
  history: ReadHistory;
  onStartReading(): void;
}

/** Explains why adding a book opened this one. It is hidden once the book is moved or read. */
export function DuplicateNotice({ history, onStartReading }: DuplicateNoticeProps) {
  const { t } = useTranslation();
  const { book } = history;
  const [{ shelf, lastActivityAt }] = useState(book);
  if (book.shelf !== shelf || book.lastActivityAt !== lastActivityAt) return null;
  return (
    <Notice
      icon="library-outline"
      title={t('reads.book.duplicateTitle')}
      message={t('reads.book.duplicateMessage', { shelf: t(`common.shelvesInSentence.${shelf}`) })}
    >
      {shelf !== 'reading' && (
        <TextButton label={getStartReadingLabel(history)} onPress={onStartReading} />
      )}
    </Notice>
  );
}
