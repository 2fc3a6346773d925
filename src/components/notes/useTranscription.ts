import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useServices } from '@/contexts/services';
import type { VoiceNote } from '@/domain/notes/note';
import { cacheKeys } from '@/hooks/queries/cacheKeys';

const MUTATION_KEY = ['transcribeVoiceNote'];

const getLanguageTag = () => getLocales()[0].languageTag;

/** Transcription goes on after the caller unmounts. A failure is in `error` and shows no toast. */
export function useTranscription() {
  const { notes } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (voiceNote: VoiceNote) => notes.transcribeVoiceNote(voiceNote, getLanguageTag()),
    onError: () => undefined,
  });
}

export function useIsTranscribing(voiceNoteId: string): boolean {
  const pendingCount = useIsMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => (state.variables as VoiceNote).id === voiceNoteId,
  });
  return pendingCount > 0;
}

export function useSpeechAvailabilityQuery() {
  const { notes } = useServices();
  return useQuery({
    queryKey: cacheKeys.external('notes', 'speechAvailability'),
    queryFn: () => notes.getSpeechAvailability(getLanguageTag()),
  });
}
