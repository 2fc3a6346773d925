import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHELVES } from '@/domain/books/book';
import type { ShelfChoice } from '@/services/library/libraryService';
import { FinishedReadFields } from '../reads/FinishedReadFields';
import { SegmentedControl } from '../ui/SegmentedControl';

interface ShelfChoiceFieldsProps {
  choice: ShelfChoice;
  onChange(choice: ShelfChoice): void;
  /** Shown between the shelf and the details of a finished read. */
  children?: ReactNode;
}

export function ShelfChoiceFields({ choice, onChange, children }: ShelfChoiceFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('common.shelf')}
        options={SHELVES}
        value={choice.shelf}
        getOptionLabel={(shelf) => t(`common.shelves.${shelf}`)}
        onChange={(shelf) => onChange({ ...choice, shelf })}
      />
      {children}
      {choice.shelf === 'finished' && (
        <FinishedReadFields
          value={choice.finish}
          onChange={(finish) => onChange({ ...choice, finish })}
        />
      )}
    </>
  );
}
