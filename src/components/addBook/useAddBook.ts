import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { playSuccessHaptic } from '@/hooks/haptics';
import { showToast } from '@/hooks/toasts';
import { useToday } from '@/hooks/useToday';
import type { NewBook, ShelfChoice } from '@/services/library/libraryService';
import { defaultShelfStore } from '@/stores/defaultShelf';

/**
 * Holds the shelf choice of a new book and saves the book with it. `onSave` runs before the
 * navigation: to the library's copy if the book is already owned, otherwise to the Library.
 */
export function useAddBook(onSave: () => void) {
  const { t } = useTranslation();
  const { library } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const [choice, setChoice] = useState<ShelfChoice>({
    shelf: defaultShelfStore.getState().shelf,
    finish: { finishedAt: today, rating: null },
  });
  const shelf = t(`common.shelvesInSentence.${choice.shelf}`);

  async function addBook(book: NewBook, { isAddingAnother = false } = {}) {
    const result = await library.addBook(book, choice);
    onSave();
    if (result.isDuplicate) return navigation.navigate('Book', result);
    defaultShelfStore.setState({ shelf: choice.shelf });
    playSuccessHaptic();
    showToast(t('library.add.added', { shelf }));
    if (!isAddingAnother) navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
  }

  return { choice, setChoice, addBook, submitLabel: t('library.add.addToShelf', { shelf }) };
}
