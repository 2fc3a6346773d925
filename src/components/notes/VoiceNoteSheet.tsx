import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { hasErrorCode } from '@/domain/appError';
import type { VoiceNote } from '@/domain/notes/note';
import { useNoteEntryQuery } from '@/hooks/queries/noteQueries';
import { getErrorMessage } from '@/i18n/format';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { TextButton } from '../ui/TextButton';
import {
  useIsTranscribing,
  useSpeechAvailabilityQuery,
  useTranscription,
} from './useTranscription';
import { VoicePlayer } from './VoicePlayer';

function Transcript({ voiceNote }: { voiceNote: VoiceNote }) {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const { data: availability } = useSpeechAvailabilityQuery();
  const { mutate: transcribe, error } = useTranscription();
  const isTranscribing = useIsTranscribing(voiceNote.id);

  if (voiceNote.transcript) {
    return (
      <View style={styles.transcript}>
        <AppText role="heading" variant="captionStrong" color="mutedText">
          {t('notes.transcript')}
        </AppText>
        <AppText selectable variant="paragraph">
          {voiceNote.transcript}
        </AppText>
      </View>
    );
  }
  if (availability === 'unsupported') return <Notice message={t('errors.speechUnsupported')} />;
  return (
    <>
      {voiceNote.transcript === '' && !error && <Notice message={t('notes.noSpeech')} />}
      {error && (
        <Notice isError message={getErrorMessage(error)}>
          {hasErrorCode(error, 'speechDenied') && (
            <TextButton label={t('common.openSettings')} onPress={permissions.openSettings} />
          )}
        </Notice>
      )}
      <PushButton
        icon="text-outline"
        variant="secondary"
        label={t(isTranscribing ? 'notes.transcribing' : 'notes.transcribe')}
        isBusy={isTranscribing}
        onPress={() => transcribe(voiceNote)}
      />
    </>
  );
}

export function VoiceNoteSheet({ voiceNoteId }: { voiceNoteId: string }) {
  const { t } = useTranslation();
  const query = useNoteEntryQuery({ kind: 'voiceNote', id: voiceNoteId });
  return (
    <Sheet title={t('notes.kinds.voiceNote')} subtitle={query.data?.bookTitle}>
      <QueryView query={query} skeleton={<SkeletonBlock height={160} />}>
        {(entry) =>
          entry?.kind === 'voiceNote' ? (
            <>
              <Card>
                <VoicePlayer voiceNote={entry} />
              </Card>
              <Transcript voiceNote={entry} />
            </>
          ) : (
            <Notice message={t('errors.noteNotFound')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  transcript: { gap: 4, paddingHorizontal: 4, paddingBottom: 8 },
});
