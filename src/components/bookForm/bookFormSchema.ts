import { parseIsbn } from '@hushleaf/contract/isbn';
import { t } from 'i18next';
import { z } from 'zod';
import {
  BOOK_FORMATS,
  type BookDetails,
  MAX_AUDIO_MINUTES,
  MAX_PAGE_COUNT,
  MAX_TITLE_LENGTH,
} from '@/domain/books/book';
import { normalizeDigits, parseWholeNumber } from '@/domain/numbers';
import { collapseWhitespace } from '@/domain/text';

/** A text field that yields null when blank, and fails when `parse` returns null. */
function defineOptionalField<Value>(
  parse: (text: string) => Value | null,
  getMessage: () => string,
) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parse(normalizeDigits(text));
    if (value === null) context.addIssue(getMessage());
    return value;
  });
}

function parseNumberInRange(text: string, min: number, max: number): number | null {
  const value = parseWholeNumber(text);
  return value !== null && value >= min && value <= max ? value : null;
}

const lineSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(MAX_TITLE_LENGTH, { error: () => t('library.form.textTooLong', { max: MAX_TITLE_LENGTH }) });

const lengthFieldsSchema = z
  .object({
    format: z.enum(BOOK_FORMATS),
    pageCount: defineOptionalField(
      (text) => parseNumberInRange(text, 1, MAX_PAGE_COUNT),
      () => t('library.form.pageCountInvalid', { max: MAX_PAGE_COUNT }),
    ),
    hours: defineOptionalField(parseWholeNumber, () => t('library.form.hoursInvalid')),
    minutes: defineOptionalField(parseWholeNumber, () => t('library.form.minutesInvalid')),
  })
  .refine((fields) => getTotalMinutes(fields) <= MAX_AUDIO_MINUTES, {
    path: ['hours'],
    error: () => t('library.form.audioTooLong', { max: MAX_AUDIO_MINUTES / 60 }),
  });

function getTotalMinutes({ hours, minutes }: Record<'hours' | 'minutes', number | null>): number {
  return (hours ?? 0) * 60 + (minutes ?? 0);
}

function toBookLength({ format, pageCount, ...duration }: z.output<typeof lengthFieldsSchema>) {
  return { format, pageCount, audioMinutes: getTotalMinutes(duration) || null };
}

/** The format and length alone, for a book whose other details come from the catalogue. */
export const lengthFormSchema = lengthFieldsSchema.transform(toBookLength);

export const bookFormSchema = lengthFieldsSchema
  .safeExtend({
    title: lineSchema.min(1, { error: () => t('library.form.titleRequired') }),
    authors: z.array(z.object({ name: lineSchema })),
    isbn: defineOptionalField(parseIsbn, () => t('library.form.isbnInvalid')),
    year: defineOptionalField(
      (text) => (/^-?\d{1,4}$/.test(text) ? Number(text) : null),
      () => t('library.form.yearInvalid'),
    ),
  })
  .transform(({ title, authors, isbn, year, ...length }): BookDetails => ({
    title,
    authors: authors.map(({ name }) => name).filter(Boolean),
    isbn13: isbn,
    year,
    ...toBookLength(length),
  }));

export type LengthFormValues = z.input<typeof lengthFormSchema>;

export function toBookFormValues(book: Partial<BookDetails>): z.input<typeof bookFormSchema> {
  const { audioMinutes } = book;
  return {
    title: book.title ?? '',
    authors: (book.authors?.length ? book.authors : ['']).map((name) => ({ name })),
    isbn: book.isbn13 ?? '',
    year: String(book.year ?? ''),
    format: book.format ?? 'print',
    pageCount: String(book.pageCount ?? ''),
    hours: audioMinutes ? String(Math.floor(audioMinutes / 60)) : '',
    minutes: audioMinutes ? String(audioMinutes % 60) : '',
  };
}
