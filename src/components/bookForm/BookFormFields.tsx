import { FormProvider, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { FormField } from '../ui/FormField';
import { TextButton } from '../ui/TextButton';
import { LengthFields } from './LengthFields';
import type { useBookForm } from './useBookForm';

/** Title, authors, format, length, ISBN and year. The parent sets the gap between them. */
export function BookFormFields({ form }: { form: ReturnType<typeof useBookForm> }) {
  const { t } = useTranslation();
  const { control } = form;
  const authors = useFieldArray({ control, name: 'authors' });
  return (
    <FormProvider {...form}>
      <FormField
        control={control}
        name="title"
        label={t('library.form.title')}
        hint={form.formState.defaultValues?.title ? undefined : t('library.form.titleHint')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('authors.0.name')}
      />
      {authors.fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={control}
          name={`authors.${index}.name`}
          label={
            index === 0
              ? t('library.form.author')
              : t('library.form.numberedAuthor', { position: index + 1 })
          }
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      <TextButton
        label={t('library.form.addAuthor')}
        onPress={() => authors.append({ name: '' })}
        style={styles.addAuthor}
      />
      <LengthFields />
      <View style={styles.row}>
        <FormField
          control={control}
          name="isbn"
          label={t('library.form.isbn')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={styles.isbn}
        />
        <FormField
          control={control}
          name="year"
          label={t('library.form.year')}
          // The numeric keypad of iOS has no minus sign.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          containerStyle={styles.year}
        />
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  addAuthor: { alignSelf: 'flex-start', marginTop: -10, marginBottom: -4, marginHorizontal: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 12 },
  isbn: { flexGrow: 2, flexBasis: 200 },
  year: { flexGrow: 1, flexBasis: 110 },
});
