import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import type { Book } from '@/domain/books/book';
import { LengthFields } from '../bookForm/LengthFields';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';
import { useEditionForm } from './useEditionForm';
import { useUndo } from './useUndo';

/** Starts another read of `book`, in the same format or another. */
export function RereadSheet({ book, title }: { book: Book; title: string }) {
  const { t } = useTranslation();
  const { reads } = useServices();
  const { closeSheet } = useCurrentSheet();
  const { offerUndo } = useUndo();
  const { form, submit, errorMessage, isDirty } = useEditionForm(book, async (edition) => {
    offerUndo(await reads.moveBook(book.id, { type: 'start', edition }));
    closeSheet();
  });
  return (
    <Sheet
      title={title}
      subtitle={t('reads.move.startHint')}
      onRequestClose={useSheetDiscardGuard(isDirty)}
    >
      <FormProvider {...form}>
        <LengthFields />
      </FormProvider>
      {errorMessage ? <Notice isError message={errorMessage} /> : null}
      <PushButton
        label={t('reads.book.startReading')}
        isBusy={submit.isPending}
        onPress={submit.run}
      />
    </Sheet>
  );
}
