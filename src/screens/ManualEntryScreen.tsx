import { useTranslation } from 'react-i18next';
import { ShelfChoiceFields } from '@/components/addBook/ShelfChoiceFields';
import { useAddBook } from '@/components/addBook/useAddBook';
import { BookFormFields } from '@/components/bookForm/BookFormFields';
import { useBookForm } from '@/components/bookForm/useBookForm';
import { useScreenDiscardGuard } from '@/components/ui/discardGuards';
import { Notice } from '@/components/ui/Notice';
import { PushButton } from '@/components/ui/PushButton';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/routes';

export function ManualEntryScreen({ route }: ScreenProps<'ManualEntry'>) {
  // A link without a query string has no params.
  const { isbn13, title } = route.params ?? {};
  const { t } = useTranslation();
  const form = useBookForm({ isbn13, title });
  const allowExit = useScreenDiscardGuard(form.formState.isDirty);
  const { choice, setChoice, addBook, submitLabel } = useAddBook(allowExit);
  const submission = useAction(
    form.handleSubmit((details) =>
      // Only an ISBN that the reader already asked the server about is looked up again.
      addBook({ ...details, source: 'manual', isLookupPending: details.isbn13 === isbn13 }),
    ),
  );

  return (
    <Screen
      title={t('library.add.addManually')}
      footer={
        <PushButton label={submitLabel} isBusy={submission.isPending} onPress={submission.run} />
      }
    >
      {isbn13 ? <Notice icon="barcode-outline" message={t('library.scan.notFound')} /> : null}
      <ShelfChoiceFields choice={choice} onChange={setChoice} />
      <BookFormFields form={form} />
    </Screen>
  );
}
