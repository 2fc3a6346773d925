import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '@/contexts/sheets';
import { SHELVES } from '@/domain/books/book';
import type { PlannedTitle, TitleChoice } from '@/domain/import/clippings/clippingsPlan';
import { joinDetails } from '@/i18n/format';
import { MenuSheet } from '../ui/MenuSheet';
import { AttachBookSheet } from './AttachBookSheet';
import { ReportRow } from './ReportRow';

const SHELF_ICONS = {
  toRead: 'bookmark-outline',
  reading: 'book-outline',
  finished: 'checkmark-circle-outline',
} as const;

interface ClippingsTitleRowProps {
  title: PlannedTitle;
  /** Absent if the reader has no choice about this title. */
  onChoose?(choice: TitleChoice): void;
}

export function ClippingsTitleRow({
  title: { source, target, choice, quotes, notes },
  onChoose,
}: ClippingsTitleRowProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const counts = joinDetails(
    quotes.length > 0 && t('reads.counts.quotes', { count: quotes.length }),
    notes.length > 0 && t('reads.counts.notes', { count: notes.length }),
  );

  function describeOutcome(): string {
    if (source.libraryBook) return t('imports.inLibrary');
    if (choice.action === 'add')
      return t('imports.newOnShelf', { shelf: t(`common.shelves.${choice.shelf}`) });
    return choice.action === 'attach'
      ? t('imports.attachedTo', { title: target.title })
      : t('imports.titleSkipped');
  }

  function openMenu(choose: (choice: TitleChoice) => void) {
    openSheet(
      <MenuSheet
        title={source.title}
        subtitle={t('imports.choiceSubtitle')}
        items={[
          ...SHELVES.map((shelf) => ({
            label: t('library.add.addToShelf', { shelf: t(`common.shelvesInSentence.${shelf}`) }),
            icon: SHELF_ICONS[shelf],
            isSelected: choice.action === 'add' && choice.shelf === shelf,
            onPress: () => choose({ action: 'add', shelf }),
          })),
          {
            label: t('imports.attachToBook'),
            icon: 'link-outline',
            isSelected: choice.action === 'attach',
            onPress: () =>
              openSheet(
                <AttachBookSheet onSelect={(bookId) => choose({ action: 'attach', bookId })} />,
              ),
          },
          {
            label: t('imports.skipTitle'),
            icon: 'remove-circle-outline',
            isSelected: choice.action === 'skip',
            onPress: () => choose({ action: 'skip' }),
          },
        ]}
      />,
    );
  }

  return (
    <ReportRow
      book={source.libraryBook ?? source}
      subtitle={joinDetails(
        choice.action !== 'skip' && (counts || t('imports.nothingNew')),
        source.authors.join(', '),
      )}
      outcome={describeOutcome()}
      onPress={onChoose && (() => openMenu(onChoose))}
    />
  );
}
