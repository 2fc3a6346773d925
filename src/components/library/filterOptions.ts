import { t } from 'i18next';
import { BOOK_FORMATS } from '@/domain/books/book';
import type { BookFilter } from '@/domain/books/bookFilter';
import { MAX_RATING, toStars } from '@/domain/rating';

const MIN_RATINGS = [10, 9, 8, 7, 6];

/** One value of one field of a `BookFilter`. */
export type FilterOption = {
  [Field in keyof BookFilter]-?: { field: Field; value: BookFilter[Field]; label: string };
}[keyof BookFilter];

export const createTagOption = (tag: string): FilterOption => ({
  field: 'tag',
  value: tag,
  label: tag,
});

/** Lists the options that do not depend on the library's content. */
export function listFilterGroups(): { title: string; options: FilterOption[] }[] {
  return [
    {
      title: t('common.format'),
      options: BOOK_FORMATS.map((value) => ({
        field: 'format',
        value,
        label: t(`common.formats.${value}`),
      })),
    },
    {
      title: t('common.rating'),
      options: [
        ...MIN_RATINGS.map((value): FilterOption => ({
          field: 'rating',
          value,
          label: t(value === MAX_RATING ? 'common.starCount' : 'library.shelf.minRating', {
            count: toStars(value),
          }),
        })),
        { field: 'rating', value: 'unrated', label: t('common.notRated') },
      ],
    },
    {
      title: t('library.shelf.history'),
      options: [
        { field: 'isReread', value: true, label: t('library.shelf.reread') },
        { field: 'hasAbandonedRead', value: true, label: t('reads.statuses.abandoned') },
      ],
    },
  ];
}

export function isOptionSelected(filter: BookFilter, { field, value }: FilterOption): boolean {
  return filter[field] === value;
}

export function toggleOption(filter: BookFilter, option: FilterOption): BookFilter {
  return { ...filter, [option.field]: isOptionSelected(filter, option) ? undefined : option.value };
}

export function listSelectedOptions(filter: BookFilter): FilterOption[] {
  return [
    ...(filter.tag ? [createTagOption(filter.tag)] : []),
    ...listFilterGroups().flatMap(({ options }) =>
      options.filter((option) => isOptionSelected(filter, option)),
    ),
  ];
}
