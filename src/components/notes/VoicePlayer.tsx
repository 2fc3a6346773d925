import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { VoiceNote } from '@/domain/notes/note';
import { formatAudioTime, resampleLevels } from '@/domain/notes/recording';
import { clamp } from '@/domain/numbers';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { useVoicePlayback } from './useVoicePlayback';
import { BAR_PITCH, Waveform } from './Waveform';

/** Seconds to seek for each accessibility action and key. */
const SEEK_STEPS: Record<string, number> = {
  increment: 5,
  decrement: -5,
  ArrowRight: 5,
  ArrowLeft: -5,
};

/** A play button and a waveform that seeks by tap, drag, arrow keys or a screen reader. */
export function VoicePlayer({ voiceNote }: { voiceNote: VoiceNote }) {
  const { t } = useTranslation();
  const { isPlaying, positionSec, play, pause, seekTo } = useVoicePlayback(voiceNote);
  const [width, setWidth] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const { durationSec, waveform } = voiceNote;
  const shownSec = draggedSec ?? positionSec;
  const barCount = Math.floor(width / BAR_PITCH);
  const getSecondsAt = (x: number) => clamp(x / Math.max(1, width), 0, 1) * durationSec;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => setDraggedSec(getSecondsAt(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && seekTo(getSecondsAt(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(10_000)
    .maxDistance(12)
    .onEnd(({ x }, isCompleted) => isCompleted && seekTo(getSecondsAt(x)));

  function seekByStep(name: string) {
    const stepSec = SEEK_STEPS[name];
    if (stepSec) seekTo(positionSec + stepSec);
  }
  const keyboardProps = {
    onKeyDown: (event: { nativeEvent: { key: string } }) => seekByStep(event.nativeEvent.key),
  };

  return (
    <View style={styles.row}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'notes.pause' : 'notes.play')}
        isPrimary={isPlaying}
        onPress={isPlaying ? pause : play}
      />
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={t('notes.position')}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={t('notes.positionValue', {
            position: formatAudioTime(shownSec),
            duration: formatAudioTime(durationSec),
          })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => seekByStep(nativeEvent.actionName)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
          {...keyboardProps}
        >
          <Waveform
            levels={resampleLevels(waveform, barCount)}
            activeBarCount={Math.ceil((shownSec / Math.max(1, durationSec)) * barCount)}
            height={30}
          />
        </View>
      </GestureDetector>
      <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatAudioTime(isPlaying || shownSec > 0 ? shownSec : durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  time: { fontVariant: ['tabular-nums'] },
});
