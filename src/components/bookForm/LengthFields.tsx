import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BOOK_FORMATS, type BookFormat } from '@/domain/books/book';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { LengthFormValues } from './bookFormSchema';

const PAGE_FIELDS = ['pageCount'] as const;
const DURATION_FIELDS = ['hours', 'minutes'] as const;

interface LengthFieldsProps {
  isFormatHidden?: boolean;
  isPageCountHidden?: boolean;
}

/** The format, and the length in that format's unit. Needs a `FormProvider`. */
export function LengthFields({ isFormatHidden, isPageCountHidden }: LengthFieldsProps) {
  const { t } = useTranslation();
  const { control, resetField, trigger } = useFormContext<LengthFormValues>();
  const { field } = useController({ control, name: 'format' });
  const format = field.value;

  /** Resets each invalid field that the new format hides, since its error could not be seen. */
  async function changeFormat(newFormat: BookFormat) {
    for (const name of newFormat === 'audio' ? PAGE_FIELDS : DURATION_FIELDS) {
      if (!(await trigger(name))) resetField(name);
    }
    field.onChange(newFormat);
  }

  return (
    <>
      {!isFormatHidden && (
        <SegmentedControl
          label={t('common.format')}
          options={BOOK_FORMATS}
          value={format}
          getOptionLabel={(option) => t(`common.formats.${option}`)}
          onChange={changeFormat}
        />
      )}
      {format === 'audio' && (
        <View style={styles.row}>
          {DURATION_FIELDS.map((name) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`common.${name}Field`)}
              inputMode="numeric"
              containerStyle={styles.cell}
            />
          ))}
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            {t('library.form.durationHint')}
          </AppText>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 5 },
  cell: { flexGrow: 1, flexBasis: '40%' },
  hint: { width: '100%', paddingHorizontal: 4 },
});
