import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import type { Book } from '@/domain/books/book';
import { useBookQuery } from '@/hooks/queries/bookQueries';
import { useAction } from '@/hooks/useAction';
import { lengthFormSchema, toBookFormValues } from '../bookForm/bookFormSchema';
import { LengthFields } from '../bookForm/LengthFields';
import { PushButton } from '../ui/PushButton';
import { QuerySheet } from '../ui/QuerySheet';
import { Sheet } from '../ui/Sheet';

function BookLengthForm({ book }: { book: Book }) {
  const { t } = useTranslation();
  const { books } = useServices();
  const { closeSheet } = useCurrentSheet();
  const form = useForm({
    resolver: zodResolver(lengthFormSchema),
    defaultValues: toBookFormValues(book),
  });
  const save = useAction(
    form.handleSubmit(async (length) => {
      await books.editBook(book.id, length);
      closeSheet();
    }),
  );
  return (
    <Sheet
      title={t(
        book.format === 'audio' ? 'progress.correctAudioLength' : 'progress.correctPageCount',
      )}
      subtitle={t('progress.lengthHint')}
    >
      <FormProvider {...form}>
        <LengthFields isFormatHidden />
      </FormProvider>
      <PushButton label={t('common.save')} onPress={save.run} />
    </Sheet>
  );
}

/** Corrects a book's length without leaving the log sheet. */
export function BookLengthSheet({ bookId }: { bookId: string }) {
  const bookQuery = useBookQuery(bookId);
  return <QuerySheet query={bookQuery}>{(book) => <BookLengthForm book={book} />}</QuerySheet>;
}
