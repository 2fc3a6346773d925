import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { MAX_QUOTE_PAGE, parseQuotePage, type TextNoteEntry } from '@/domain/notes/noteEntry';
import { useDraftQuery } from '@/hooks/queries/noteQueries';
import { getErrorMessage } from '@/i18n/format';
import type { DraftTarget } from '@/services/notes/noteService';
import { GUTTER } from '@/theme/metrics';
import { useScreenDiscardGuard } from '../ui/discardGuards';
import { InputField } from '../ui/InputField';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { QueryView } from '../ui/QueryView';
import { RoundButton } from '../ui/RoundButton';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { TextEntry } from '../ui/TextEntry';
import { NoteBookHeader } from './NoteBookHeader';
import { NoteMenuSheet } from './NoteMenuSheet';
import { QuotePhoto } from './QuotePhoto';
import { useDraftEditor } from './useDraftEditor';

function LoadedEditor({ original }: { original: TextNoteEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { entry, error, saveState, changeEntry, deleteAndLeave } = useDraftEditor(original);
  const originalPage = original.kind === 'quote' ? original.page : null;
  const [pageText, setPageText] = useState(String(originalPage ?? ''));
  const isPageInvalid = pageText !== String(originalPage) && parseQuotePage(pageText) === undefined;
  const allowLeaving = useScreenDiscardGuard(saveState === 'failed' || isPageInvalid);
  const title = t(`notes.kinds.${entry.kind}`);
  const textProps = {
    multiline: true,
    autoFocus: original.text === '',
    defaultValue: original.text,
    onChangeText: (text: string) => changeEntry({ ...entry, text }),
  };

  function deleteEntry() {
    allowLeaving();
    deleteAndLeave();
  }

  return (
    <Screen
      title={title}
      // A note's input fills the screen and scrolls itself, which keeps the caret in view.
      isScrollable={entry.kind === 'quote'}
      contentStyle={styles.content}
      actions={
        <RoundButton
          icon="ellipsis-horizontal"
          label={t(`notes.options.${entry.kind}`)}
          disabled={original.text === '' && entry.text === ''}
          onPress={() => openSheet(<NoteMenuSheet entry={entry} onDelete={deleteEntry} />)}
        />
      }
      footer={
        <PushButton
          label={t('common.done')}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      }
    >
      <NoteBookHeader bookId={entry.bookId} caption={t(`notes.saveStates.${saveState}`)} />
      {saveState === 'failed' && (
        <Notice isError message={getErrorMessage(error)}>
          <TextButton label={t('common.tryAgain')} onPress={() => changeEntry(entry)} />
        </Notice>
      )}
      {entry.kind === 'note' ? (
        <TextEntry
          {...textProps}
          aria-label={title}
          placeholder={t('notes.notePlaceholder')}
          style={styles.noteInput}
        />
      ) : (
        <>
          <InputField
            {...textProps}
            label={title}
            placeholder={t('notes.quotePlaceholder')}
            style={styles.quoteInput}
          />
          <InputField
            label={t('notes.pageField')}
            inputMode="numeric"
            value={pageText}
            errorMessage={
              isPageInvalid ? t('notes.pageInvalid', { max: MAX_QUOTE_PAGE }) : undefined
            }
            onChangeText={(text) => {
              const page = parseQuotePage(text);
              setPageText(text);
              changeEntry({ ...entry, page: page === undefined ? originalPage : page });
            }}
          />
          {entry.photoUri ? <QuotePhoto path={entry.photoUri} /> : null}
        </>
      )}
    </Screen>
  );
}

/** The screen that writes or edits a note or quote, saving as the reader types. */
export function DraftEditor(target: DraftTarget) {
  const { t } = useTranslation();
  const query = useDraftQuery(target);
  if (query.data) return <LoadedEditor key={query.data.id} original={query.data} />;
  return (
    <Screen title={t(`notes.kinds.${target.kind}`)}>
      <QueryView query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
  noteInput: {
    flex: 1,
    paddingVertical: 4,
    fontSize: 17,
    lineHeight: 26,
    textAlignVertical: 'top',
  },
  quoteInput: { minHeight: 170, maxHeight: 240, lineHeight: 24 },
});
