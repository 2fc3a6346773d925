import { getBook } from '@/db/repositories/bookRepository';
import { insertVoiceNotes, updateTranscript } from '@/db/repositories/noteRepository';
import { AppError } from '@/domain/appError';
import type { VoiceNote } from '@/domain/notes/note';
import { type Recording, resampleLevels, WAVEFORM_LENGTH } from '@/domain/notes/recording';
import type { Dependencies } from '../serviceContext';

export function createVoiceNoteService({
  analytics,
  clock,
  createId,
  database,
  media,
  speech,
}: Dependencies<'analytics' | 'clock' | 'createId' | 'database' | 'media' | 'speech'>) {
  return {
    async saveRecording(bookId: string, recording: Recording): Promise<VoiceNote> {
      const voiceNote = {
        id: createId(),
        bookId,
        fileUri: await media.saveFile(recording.uri, 'm4a'),
        durationSec: Math.max(1, Math.round(recording.durationMs / 1000)),
        transcript: null,
        waveform: resampleLevels(recording.levels, WAVEFORM_LENGTH),
        createdAt: clock.now(),
      };
      await media.deleteFileOnFailure(voiceNote.fileUri, () =>
        database.write(async (executor) => {
          await getBook(executor, bookId);
          await insertVoiceNotes(executor, [voiceNote]);
        }),
      );
      analytics.trackEvent({ name: 'noteCreated', kind: 'voiceNote' });
      return voiceNote;
    },

    getSpeechAvailability: (languageTag: string) => speech.getAvailability(languageTag),

    /**
     * Transcribes on the device, asking for permission if necessary. A recording with no speech
     * gets an empty transcript.
     * @throws AppError `speechUnsupported`, `speechDenied`, `transcriptionFailed`
     */
    async transcribeVoiceNote({ id, fileUri }: VoiceNote, languageTag: string): Promise<void> {
      const availability = await speech.getAvailability(languageTag);
      if (availability === 'unsupported') throw new AppError('speechUnsupported');
      if (availability !== 'available' && !(await speech.requestPermission())) {
        throw new AppError('speechDenied');
      }
      const transcript = await speech
        .transcribeFile(media.getUri(fileUri), languageTag)
        .catch((cause) => Promise.reject(new AppError('transcriptionFailed', { id }, { cause })));
      await database.write((executor) => updateTranscript(executor, id, transcript.trim()));
    },
  };
}
