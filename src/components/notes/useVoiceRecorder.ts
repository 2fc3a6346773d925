import { RecordingPresets, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '@/contexts/services';
import { MINUTE_MS } from '@/domain/localDate';
import { MAX_RECORDING_MINUTES, type Recording, toInputLevel } from '@/domain/notes/recording';
import { useAction } from '@/hooks/useAction';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { useTemporaryFile } from '@/hooks/useTemporaryFile';
import { takeAudioFocus } from './useVoicePlayback';

const METER_INTERVAL_MS = 100;
const METER_BAR_COUNT = 42;
const BIT_RATE = 48_000;
/** Mono AAC at about 360 kB a minute, because every backup holds every recording. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
};

type RecorderState =
  'starting' | 'denied' | 'startFailed' | 'recording' | 'paused' | 'saving' | 'saveFailed';

/**
 * Records from the moment it mounts. `saveRecording` receives the result on `save`, and also when
 * the app goes to the background, the system takes the microphone or the time limit is reached.
 */
export function useVoiceRecorder(saveRecording: (recording: Recording) => Promise<void>) {
  const { permissions } = useServices().device;
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecorderState>('starting');
  const [saveError, setSaveError] = useState<Error>();
  const [meter, setMeter] = useState({
    durationMs: 0,
    levels: Array<number>(METER_BAR_COUNT).fill(0),
  });
  const levelsRef = useRef<number[]>([]);
  const resultRef = useRef<Promise<Recording>>(null);
  const [recordedUri, setRecordedUri] = useState<string | null>(null);
  useTemporaryFile(recordedUri);
  const isActive = state === 'recording' || state === 'paused';

  const { run: start } = useAction(
    async () => {
      setState('starting');
      if (!(await permissions.request('microphone'))) return setState('denied');
      takeAudioFocus();
      await setAudioModeAsync({
        allowsRecording: true,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      await recorder.prepareToRecordAsync();
      recorder.record();
      setState('recording');
    },
    () => setState('startFailed'),
  );
  const startOnMount = useEffectEvent(start);
  useEffect(() => startOnMount(), []);

  async function finalizeRecording(): Promise<Recording> {
    // The recorder resets its duration when it stops.
    const durationMs = Math.max(meter.durationMs, recorder.getStatus().durationMillis);
    await recorder.stop();
    const { uri } = recorder;
    setRecordedUri(uri);
    await setAudioModeAsync({ allowsRecording: false }).catch(() => undefined);
    if (!uri) throw new Error('AudioRecorder.uri is empty after stop()');
    return { uri, durationMs, levels: levelsRef.current };
  }
  /** Stops once, so that a failed save can be retried with the same file. */
  function stopRecorder(): Promise<Recording> {
    setState('saving');
    resultRef.current ??= finalizeRecording();
    return resultRef.current;
  }

  const { run: save } = useAction(
    async () => saveRecording(await stopRecorder()),
    (error) => {
      setSaveError(error);
      setState('saveFailed');
    },
  );
  useLifecycleEvent((lifecycleState) => {
    if (lifecycleState === 'background' && isActive) save();
  });

  const readMeter = useEffectEvent(() => {
    // When a call ends, iOS resumes every recorder, also one that the reader paused.
    if (state === 'paused' && recorder.isRecording) recorder.pause();
    if (state !== 'recording') return;
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    if (!isRecording || durationMillis >= MAX_RECORDING_MINUTES * MINUTE_MS) return save();
    const level = toInputLevel(metering);
    levelsRef.current.push(level);
    setMeter(({ levels }) => ({ durationMs: durationMillis, levels: [...levels.slice(1), level] }));
  });
  useEffect(() => {
    const timer = setInterval(() => readMeter(), METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function togglePause() {
    if (state === 'recording') recorder.pause();
    else recorder.record();
    setState(state === 'recording' ? 'paused' : 'recording');
  }

  return { ...meter, state, isActive, saveError, start, togglePause, save, stopRecorder };
}
