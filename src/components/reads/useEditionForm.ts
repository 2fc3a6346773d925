import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormSetError } from 'react-hook-form';
import { hasErrorCode } from '@/domain/appError';
import { type BookDetails, getBookLength } from '@/domain/books/book';
import type { Edition } from '@/domain/reads/readValidation';
import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/i18n/format';
import {
  lengthFormSchema,
  type LengthFormValues,
  toBookFormValues,
} from '../bookForm/bookFormSchema';

/** Shows `error` beside the length field and returns true, if it concerns the length. */
export function showLengthError(error: unknown, setError: UseFormSetError<LengthFormValues>) {
  if (!hasErrorCode(error, 'lengthBelowLoggedPage', 'lengthBelowLoggedTime')) return false;
  const field = error.code === 'lengthBelowLoggedPage' ? 'pageCount' : 'hours';
  setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
  return true;
}

/** The form behind `LengthFields` for one read. `errorMessage` is a failure of no single field. */
export function useEditionForm(
  book: Partial<BookDetails>,
  onSubmit: (edition: Edition) => Promise<void>,
) {
  const form = useForm({
    resolver: zodResolver(lengthFormSchema),
    defaultValues: toBookFormValues(book),
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  const submit = useAction(
    () => {
      setErrorMessage(undefined);
      return form.handleSubmit(({ format, ...lengths }) =>
        onSubmit({ format, length: getBookLength(lengths, format) }),
      )();
    },
    (error) => showLengthError(error, form.setError) || setErrorMessage(getErrorMessage(error)),
  );
  return { form, submit, errorMessage, isDirty: form.formState.isDirty };
}
