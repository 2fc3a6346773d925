import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentSheet } from '@/contexts/sheets';
import { MAX_QUOTE_PAGE, parseQuotePage } from '@/domain/notes/noteEntry';
import type { MarkedQuote, MarkingAction } from '@/domain/quoteScan/marking';
import { ButtonRow } from '../ui/ButtonRow';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { FormField } from '../ui/FormField';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';

interface EditQuoteSheetProps {
  quote: MarkedQuote;
  dispatch(action: MarkingAction): void;
}

export function EditQuoteSheet({ quote, dispatch }: EditQuoteSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: quote.text, page: String(quote.page ?? '') },
  });
  const requestClose = useSheetDiscardGuard(formState.isDirty);

  function dispatchAndClose(action: MarkingAction) {
    dispatch(action);
    closeSheet();
  }
  const submitForm = handleSubmit(({ text, page }) =>
    dispatchAndClose({
      type: 'editQuote',
      id: quote.id,
      content: { text: text.trim(), page: parseQuotePage(page) ?? null },
    }),
  );

  return (
    <Sheet
      title={t('quoteScan.editTitle')}
      subtitle={t('quoteScan.editMessage')}
      onRequestClose={requestClose}
    >
      <FormField
        control={control}
        name="text"
        label={t('notes.kinds.quote')}
        multiline
        rules={{ validate: (text) => text.trim() !== '' || t('quoteScan.textRequired') }}
        style={styles.text}
      />
      <FormField
        control={control}
        name="page"
        label={t('notes.pageField')}
        inputMode="numeric"
        rules={{
          validate: (page) =>
            parseQuotePage(page) !== undefined || t('notes.pageInvalid', { max: MAX_QUOTE_PAGE }),
        }}
      />
      <ButtonRow>
        <PushButton
          variant="destructive"
          label={t('quoteScan.remove')}
          onPress={() => dispatchAndClose({ type: 'removeQuote', id: quote.id })}
        />
        <PushButton label={t('common.done')} onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { maxHeight: 200, lineHeight: 24 },
});
