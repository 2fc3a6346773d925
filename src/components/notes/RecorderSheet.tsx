import { useKeepAwake } from 'expo-keep-awake';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { formatAudioTime, MAX_RECORDING_MINUTES } from '@/domain/notes/recording';
import { playSuccessHaptic } from '@/hooks/haptics';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/i18n/format';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { useConfirmation } from '../ui/ConfirmationSheet';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { useTranscription } from './useTranscription';
import { useVoiceRecorder } from './useVoiceRecorder';
import { Waveform } from './Waveform';

/** Records a voice note. Every way of leaving the sheet except Discard saves the recording. */
export function RecorderSheet({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const { notes, device } = useServices();
  const { closeSheet } = useCurrentSheet();
  const confirm = useConfirmation();
  const { mutate: transcribe } = useTranscription();
  const savedIdRef = useRef<string>(null);
  // Auto-lock would send the app to the background, which ends the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const recorder = useVoiceRecorder(async (recording) => {
    const voiceNote = await notes.saveRecording(bookId, recording);
    savedIdRef.current = voiceNote.id;
    transcribe(voiceNote);
    closeSheet();
    playSuccessHaptic();
    showToast(t('notes.recorder.saved'));
  });
  const { state, levels, isActive } = recorder;

  const discard = useAction(async () => {
    if (state === 'recording') recorder.togglePause();
    const isConfirmed = await confirm({
      title: t('notes.recorder.discardTitle'),
      message: t('notes.recorder.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('notes.recorder.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // An interruption during the confirmation has already saved the recording.
    if (savedIdRef.current) await notes.deleteEntry({ kind: 'voiceNote', id: savedIdRef.current });
    await recorder.stopRecorder().catch(() => undefined);
    closeSheet();
  });

  if (state === 'denied' || state === 'startFailed') {
    return (
      <Sheet title={t('notes.kinds.voiceNote')}>
        <Notice
          icon="mic-off-outline"
          title={t(`notes.recorder.${state}Title`)}
          message={t(`notes.recorder.${state}Message`)}
        >
          {state === 'denied' && (
            <TextButton
              label={t('common.openSettings')}
              onPress={device.permissions.openSettings}
            />
          )}
        </Notice>
        <ButtonRow>
          <PushButton label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
          <PushButton label={t('common.tryAgain')} onPress={recorder.start} />
        </ButtonRow>
      </Sheet>
    );
  }

  const hasRecording = isActive || state === 'saveFailed';
  const statusColor = state === 'recording' ? 'errorText' : 'mutedText';
  return (
    <Sheet
      title={t('notes.kinds.voiceNote')}
      subtitle={t('notes.recorder.limit', { minutes: MAX_RECORDING_MINUTES })}
      onRequestClose={() => (state === 'saveFailed' ? discard.run() : isActive && recorder.save())}
    >
      <Card style={styles.meter}>
        <View style={styles.status}>
          <Icon name="ellipse" size={10} color={statusColor} />
          <AppText aria-live="polite" variant="captionStrong" color={statusColor}>
            {t(`notes.recorder.states.${state}`)}
          </AppText>
        </View>
        <AppText role="timer" variant="countdown">
          {formatAudioTime(recorder.durationMs / 1000)}
        </AppText>
        <View
          accessible
          role="meter"
          aria-label={t('notes.recorder.level')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(Math.max(...levels) * 100)}
        >
          <Waveform
            levels={levels}
            activeBarCount={state === 'recording' ? levels.length : 0}
            height={56}
          />
        </View>
      </Card>
      {state === 'saveFailed' && <Notice isError message={getErrorMessage(recorder.saveError)} />}
      <ButtonRow>
        <PushButton
          icon="trash-outline"
          label={t('common.discard')}
          variant="secondary"
          disabled={!hasRecording}
          onPress={discard.run}
        />
        <PushButton
          icon={state === 'paused' ? 'mic' : 'pause'}
          label={t(state === 'paused' ? 'notes.recorder.resume' : 'notes.recorder.pause')}
          variant="secondary"
          disabled={!isActive}
          onPress={recorder.togglePause}
        />
      </ButtonRow>
      <PushButton
        label={t('notes.recorder.save')}
        disabled={state === 'starting'}
        isBusy={state === 'saving'}
        onPress={recorder.save}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: 4, paddingVertical: 18, overflow: 'hidden' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
