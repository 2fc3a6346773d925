import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AiOptionsSheet } from '@/components/ask/AiOptionsSheet';
import { QuestionComposer } from '@/components/ask/QuestionComposer';
import { SuggestedQuestions } from '@/components/ask/SuggestedQuestions';
import { TurnView } from '@/components/ask/TurnView';
import { useConversation } from '@/components/ask/useConversation';
import { NoteBookHeader } from '@/components/notes/NoteBookHeader';
import { FirstNoteButtons } from '@/components/notes/NoteButtons';
import { MessageView } from '@/components/ui/MessageView';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { useOpenSheet } from '@/contexts/sheets';
import { useNoteCountQuery } from '@/hooks/queries/noteQueries';
import type { ScreenProps } from '@/navigation/routes';

export function AskNotesScreen({ route }: ScreenProps<'AskNotes'>) {
  const bookId = route.params?.bookId;
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { data: entryCount } = useNoteCountQuery(bookId);
  const { turns, isPending, askQuestion } = useConversation();
  const submitQuestion = (question: string) => askQuestion({ question, bookId }, turns.length);

  return (
    <Screen
      title={t('ask.title')}
      scrollRef={scrollRef}
      actions={
        <RoundButton
          icon="options-outline"
          label={t('ask.options')}
          onPress={() => openSheet(<AiOptionsSheet />)}
        />
      }
      footer={<QuestionComposer isBusy={isPending} onSubmit={submitQuestion} />}
    >
      {bookId ? <NoteBookHeader bookId={bookId} /> : null}
      {turns.length === 0 && entryCount === 0 && (
        <MessageView
          icon="sparkles-outline"
          title={t('ask.emptyTitle')}
          message={t('ask.emptyMessage')}
        >
          <FirstNoteButtons bookId={bookId} />
        </MessageView>
      )}
      {turns.length === 0 && Boolean(entryCount) && (
        <>
          <MessageView
            icon="sparkles-outline"
            title={t('ask.introTitle')}
            message={t(bookId ? 'ask.introBook' : 'ask.introLibrary')}
          />
          <SuggestedQuestions scope={bookId ? 'book' : 'library'} onSelect={submitQuestion} />
        </>
      )}
      {turns.map((turn, index) => {
        const isLast = index === turns.length - 1;
        return (
          <TurnView
            key={index}
            turn={turn}
            onRetry={
              isLast ? (changes) => askQuestion({ ...turn.request, ...changes }, index) : undefined
            }
            onLayout={({ nativeEvent: { layout } }) => {
              if (isLast) scrollRef.current?.scrollTo({ y: layout.y, animated: !isMotionReduced });
            }}
          />
        );
      })}
    </Screen>
  );
}
