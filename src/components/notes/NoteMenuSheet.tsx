import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { getEntryText, type NoteEntry } from '@/domain/notes/noteEntry';
import { showToast, showUndoToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { type MenuItem, MenuSheet } from '../ui/MenuSheet';

interface NoteMenuSheetProps {
  entry: NoteEntry;
  /** Replaces the default deletion. */
  onDelete?(): void;
}

export function NoteMenuSheet({ entry, onDelete }: NoteMenuSheetProps) {
  const { t } = useTranslation();
  const { notes, device } = useServices();
  const copyText = useAction(async () => {
    await setStringAsync(await notes.getSharedText(entry));
    showToast(t('notes.copied'));
  });
  const shareText = useAction(async () =>
    device.sharing.shareText(await notes.getSharedText(entry)),
  );
  const shareRecording = useAction((path: string) => device.sharing.shareFile(path, 'audio/mp4'));
  const deleteEntry = useAction(async () =>
    showUndoToast(t(`notes.deleted.${entry.kind}`), await notes.deleteEntry(entry)),
  );

  const items: MenuItem[] = [];
  if (getEntryText(entry).trim()) {
    items.push(
      { icon: 'copy-outline', label: t('notes.copy'), onPress: copyText.run },
      { icon: 'share-outline', label: t('notes.share'), onPress: shareText.run },
    );
  }
  if (entry.kind === 'voiceNote') {
    items.push({
      icon: 'mic-outline',
      label: t('notes.shareRecording'),
      onPress: () => shareRecording.run(entry.fileUri),
    });
  }
  items.push({
    icon: 'trash-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: onDelete ?? deleteEntry.run,
  });
  return (
    <MenuSheet title={t(`notes.kinds.${entry.kind}`)} subtitle={entry.bookTitle} items={items} />
  );
}
