import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverField } from '@/components/bookDetail/CoverField';
import { BookFormFields } from '@/components/bookForm/BookFormFields';
import { useBookForm } from '@/components/bookForm/useBookForm';
import { showLengthError } from '@/components/reads/useEditionForm';
import { useScreenDiscardGuard } from '@/components/ui/discardGuards';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/services';
import type { Book, BookDetails } from '@/domain/books/book';
import { useBookQuery } from '@/hooks/queries/bookQueries';
import { showErrorToast, showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/routes';

/** Omits untouched fields, which a catalogue look-up may have filled while the form was open. */
function pickChanges(initialDetails: BookDetails, details: BookDetails): Partial<BookDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialDetails[field as keyof BookDetails]),
    ),
  );
}

function EditBookForm({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { books } = useServices();
  const navigation = useNavigation();
  const [initialBook] = useState(book);
  const form = useBookForm(initialBook);
  const [coverUri, setCoverUri] = useState<string | null>();
  const allowExit = useScreenDiscardGuard(form.formState.isDirty || coverUri !== undefined);

  const save = useAction(
    form.handleSubmit(async (details) => {
      await books.editBook(book.id, pickChanges(initialBook, details), coverUri);
      allowExit();
      navigation.goBack();
      showToast(t('reads.book.saved'));
    }),
    (error) => showLengthError(error, form.setError) || showErrorToast(error),
  );

  return (
    <Screen
      title={t('reads.book.edit')}
      footer={<PushButton label={t('common.save')} isBusy={save.isPending} onPress={save.run} />}
    >
      <CoverField book={book} coverUri={coverUri} onChange={setCoverUri} />
      <BookFormFields form={form} />
    </Screen>
  );
}

export function EditBookScreen({ route }: ScreenProps<'EditBook'>) {
  const { t } = useTranslation();
  const query = useBookQuery(route.params.bookId);
  if (query.data) return <EditBookForm key={query.data.id} book={query.data} />;
  return (
    <Screen title={t('reads.book.edit')}>
      <QueryView query={query} />
    </Screen>
  );
}
