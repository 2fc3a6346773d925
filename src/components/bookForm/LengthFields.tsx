import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BOOK_FORMATS } from '@/domain/books/book';
import { FormField } from '../ui/FormField';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { LengthFormValues } from './bookFormSchema';

/** The format, and the length in that format's unit. Needs a `FormProvider`. */
export function LengthFields({ isPageCountHidden }: { isPageCountHidden?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<LengthFormValues>();
  const {
    field: { value: format, onChange },
  } = useController({ control, name: 'format' });
  return (
    <>
      <SegmentedControl
        label={t('common.format')}
        options={BOOK_FORMATS}
        value={format}
        getOptionLabel={(option) => t(`common.formats.${option}`)}
        onChange={onChange}
      />
      {format === 'audio' && (
        <View style={styles.row}>
          {(['hours', 'minutes'] as const).map((name) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`common.${name}Field`)}
              inputMode="numeric"
              containerStyle={styles.cell}
            />
          ))}
        </View>
      )}
      {format !== 'audio' && !isPageCountHidden && (
        <FormField
          control={control}
          name="pageCount"
          label={t('library.form.pageCount')}
          inputMode="numeric"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
});
