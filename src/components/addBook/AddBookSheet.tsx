import { zodResolver } from '@hookform/resolvers/zod';
import type { CatalogBook } from '@hushleaf/contract/books';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentSheet } from '@/contexts/sheets';
import { MAX_PAGE_COUNT } from '@/domain/books/book';
import { useAction } from '@/hooks/useAction';
import { lengthFormSchema, toBookFormValues } from '../bookForm/bookFormSchema';
import { LengthFields } from '../bookForm/LengthFields';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { ShelfChoiceFields } from './ShelfChoiceFields';
import { useAddBook } from './useAddBook';

/** Asks for the shelf and format of a catalogue book, and adds it. */
export function AddBookSheet({ book, source }: { book: CatalogBook; source: 'search' | 'scan' }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { choice, setChoice, addBook, submitLabel } = useAddBook(closeSheet);
  const pageCount = book.pageCount && book.pageCount <= MAX_PAGE_COUNT ? book.pageCount : null;
  const form = useForm({
    resolver: zodResolver(lengthFormSchema),
    defaultValues: toBookFormValues({ pageCount }),
  });
  const { dirtyFields } = form.formState;
  const requestClose = useSheetDiscardGuard(
    Boolean(dirtyFields.pageCount || dirtyFields.hours || dirtyFields.minutes),
  );
  const submission = useAction((isAddingAnother: boolean) =>
    form.handleSubmit((length) => addBook({ ...book, ...length, source }, { isAddingAnother }))(),
  );

  return (
    <Sheet
      title={t('library.add.sheetTitle', { title: book.title })}
      subtitle={book.authors.join(', ')}
      onRequestClose={requestClose}
    >
      <ShelfChoiceFields choice={choice} onChange={setChoice}>
        <FormProvider {...form}>
          <LengthFields isPageCountHidden={pageCount !== null} />
        </FormProvider>
      </ShelfChoiceFields>
      <View>
        <PushButton
          label={submitLabel}
          isBusy={submission.isPending}
          onPress={() => submission.run(false)}
        />
        <TextButton
          label={t(`library.add.addAnother.${source}`)}
          onPress={() => submission.run(true)}
        />
      </View>
    </Sheet>
  );
}
