import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { BookDetails } from '@/domain/books/book';
import { bookFormSchema, toBookFormValues } from './bookFormSchema';

/** A form that starts from `book`. Its `handleSubmit` yields `BookDetails`. */
export function useBookForm(book: Partial<BookDetails>) {
  return useForm({ resolver: zodResolver(bookFormSchema), defaultValues: toBookFormValues(book) });
}
