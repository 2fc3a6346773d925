import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import type { Book } from '@/domain/books/book';
import { splitTitle } from '@/domain/books/titleParts';
import { useReadHistoryQuery } from '@/hooks/queries/readQueries';
import { showErrorToast, showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { formatRecordCounts } from '@/i18n/readLabels';
import { useUndo } from '../reads/useUndo';
import { useEndSessionConfirmation } from '../sessions/useEndSessionConfirmation';
import { useConfirmation } from '../ui/ConfirmationSheet';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';
import { RoundButton } from '../ui/RoundButton';

interface BookMenuSheetProps {
  bookId: string;
  title: string;
  onAbandon(): void;
  onDelete(): void;
}

function BookMenuSheet({ bookId, title, onAbandon, onDelete }: BookMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { undoAction } = useUndo();
  const { data: history } = useReadHistoryQuery(bookId);
  const undoToken = history?.undoToken ?? null;
  const items: (MenuItem | false)[] = [
    undoToken !== null && {
      icon: 'arrow-undo-outline',
      label: t('reads.undoLastChange'),
      description: t(`reads.completedActions.${undoToken.action}`),
      onPress: () => undoAction(undoToken).catch(showErrorToast),
    },
    {
      icon: 'create-outline',
      label: t('reads.book.edit'),
      onPress: () => navigation.navigate('EditBook', { bookId }),
    },
    history?.book.shelf === 'reading' && {
      icon: 'close-circle-outline',
      label: t('reads.statuses.abandoned'),
      description: t('reads.book.abandonHint'),
      onPress: onAbandon,
    },
    {
      icon: 'trash-outline',
      label: t('reads.book.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return <MenuSheet title={title} items={items.filter((item) => item !== false)} />;
}

export function BookMenuButton({ book, onAbandon }: { book: Book; onAbandon(): void }) {
  const { t } = useTranslation();
  const { books } = useServices();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const confirm = useConfirmation();
  const confirmSessionEnd = useEndSessionConfirmation();
  const title = splitTitle(book.title).mainTitle;

  const deletion = useAction(async () => {
    const contents = formatRecordCounts(await books.countContents(book.id));
    const isConfirmed = await confirm({
      title: t('reads.book.deleteTitle', { title }),
      message: contents
        ? t('reads.book.deleteMessageWithContents', { contents })
        : t('reads.book.deleteMessage'),
      confirmLabel: t('reads.book.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await confirmSessionEnd(book.id))) return;
    await books.deleteBook(book.id);
    navigation.goBack();
    showToast(t('reads.book.deleted'));
  });

  return (
    <RoundButton
      icon="ellipsis-horizontal"
      label={t('reads.book.moreActions')}
      onPress={() =>
        openSheet(
          <BookMenuSheet
            bookId={book.id}
            title={title}
            onAbandon={onAbandon}
            onDelete={deletion.run}
          />,
        )
      }
    />
  );
}
