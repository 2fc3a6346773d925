import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import type { SelectedNote } from '@/domain/ask/selectedNotes';
import { useAction } from '@/hooks/useAction';
import type { Answer, QuestionRequest } from '@/services/ask/askService';
import { ConsentSheet } from './ConsentSheet';

type Outcome =
  | { status: 'pending' | 'awaitingConsent' | 'cancelled' }
  | { status: 'answered'; answer: Answer }
  | { status: 'failed'; error: unknown };

export type Turn = Outcome & { request: QuestionRequest };

/** The questions asked on one visit to the screen. None is stored. */
export function useConversation() {
  const { ask } = useServices();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const [turns, setTurns] = useState<Turn[]>([]);

  /** Asks `request` as the turn at `index`, which is a new turn or the last one again. */
  const { run: askQuestion, isPending } = useAction(
    async (request: QuestionRequest, index: number) => {
      const setOutcome = (outcome: Outcome) =>
        setTurns((current) => [...current.slice(0, index), { ...outcome, request }]);

      async function requestConsent(notes: SelectedNote[]) {
        if (!navigation.isFocused()) return [];
        setOutcome({ status: 'awaitingConsent' });
        const approvedNotes = await new Promise<SelectedNote[]>((resolve) => {
          openSheet(<ConsentSheet notes={notes} onConfirm={resolve} />, () => resolve([]));
        });
        setOutcome({ status: 'pending' });
        return approvedNotes;
      }

      setOutcome({ status: 'pending' });
      try {
        const answer = await ask.askQuestion(request, requestConsent);
        setOutcome(answer ? { status: 'answered', answer } : { status: 'cancelled' });
        if (answer) AccessibilityInfo.announceForAccessibility(answer.text);
      } catch (error) {
        setOutcome({ status: 'failed', error });
      }
    },
  );

  return { turns, isPending, askQuestion };
}
