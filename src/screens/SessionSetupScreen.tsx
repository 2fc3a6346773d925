import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionSetupForm } from '@/components/sessions/SessionSetupForm';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { splitTitle } from '@/domain/books/titleParts';
import { useBookQuery } from '@/hooks/queries/bookQueries';
import { useCurrentSessionQuery, useSessionPreferencesQuery } from '@/hooks/queries/sessionQueries';
import type { ScreenProps } from '@/navigation/routes';

export function SessionSetupScreen({ navigation, route }: ScreenProps<'SessionSetup'>) {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const bookQuery = useBookQuery(bookId);
  const preferencesQuery = useSessionPreferencesQuery();
  const current = useCurrentSessionQuery().data;
  const activeBook = current?.session.state === 'ended' ? undefined : current?.book;
  const hasStarted = activeBook?.id === bookId;
  const book = bookQuery.isSuccess ? bookQuery.data : undefined;

  useFocusEffect(
    useCallback(() => {
      if (hasStarted) navigation.popTo('ActiveSession');
    }, [hasStarted, navigation]),
  );

  function renderUnavailableState() {
    if (!book) return <QueryView query={bookQuery} />;
    if (activeBook && !hasStarted) {
      return (
        <MessageView
          icon="timer-outline"
          title={t('sessions.setup.activeTitle')}
          message={t('sessions.setup.activeMessage', {
            title: splitTitle(activeBook.title).mainTitle,
          })}
        >
          <PushButton
            label={t('sessions.active.return')}
            onPress={() => navigation.popTo('ActiveSession')}
          />
        </MessageView>
      );
    }
    if (book.shelf !== 'reading') {
      return (
        <MessageView
          icon="book-outline"
          title={t('sessions.setup.notReadingTitle')}
          message={t('errors.sessionNeedsReadingShelf')}
        >
          <PushButton
            label={t('sessions.setup.openBook')}
            onPress={() => navigation.replace('Book', { bookId })}
          />
        </MessageView>
      );
    }
    return null;
  }

  const unavailableState = renderUnavailableState();
  if (book && preferencesQuery.data && !unavailableState) {
    return <SessionSetupForm book={book} preferences={preferencesQuery.data} />;
  }
  return (
    <Screen title={t('sessions.setup.title')} exit="close">
      {unavailableState ?? <QueryView query={preferencesQuery} />}
    </Screen>
  );
}
