import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/domain/appError';
import { useCatalogSearchQuery } from '@/hooks/queries/libraryQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/i18n/format';
import { BookRowsSkeleton } from '../books/BookRow';
import { MessageView } from '../ui/MessageView';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { QueryView } from '../ui/QueryView';
import { TextButton } from '../ui/TextButton';
import { SearchResults } from './SearchResults';

/** The outcome of searching the catalogue for `text`. Every failure offers manual entry. */
export function CatalogSearch({ text, onEnterDetails }: { text: string; onEnterDetails(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useCatalogSearchQuery(text, isOnline);
  const manualEntryProps = { label: t('library.add.enterDetails'), onPress: onEnterDetails };

  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('library.add.offlineTitle')}
        message={t('library.add.offlineMessage')}
      >
        <TextButton {...manualEntryProps} />
      </Notice>
    );
  }
  if (text === '') {
    return (
      <MessageView
        icon="book-outline"
        title={t('library.add.idleTitle')}
        message={t('library.add.idleMessage')}
      />
    );
  }
  if (query.error) {
    const isUnreachable = hasErrorCode(query.error, 'offline', 'timeout');
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t(isUnreachable ? 'library.add.unreachableTitle' : 'library.add.failedTitle')}
        message={isUnreachable ? t('library.add.unreachableMessage') : getErrorMessage(query.error)}
      >
        <TextButton {...manualEntryProps} />
        <TextButton label={t('common.tryAgain')} onPress={query.refetch} />
      </Notice>
    );
  }
  return (
    <QueryView query={query} skeleton={<BookRowsSkeleton />}>
      {(books) =>
        books.length > 0 ? (
          <SearchResults books={books} />
        ) : (
          <MessageView
            icon="search"
            title={t('library.add.noResultsTitle')}
            message={t('library.add.noResultsMessage')}
          >
            <PushButton {...manualEntryProps} />
          </MessageView>
        )
      }
    </QueryView>
  );
}
