import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { VoiceNote } from '@/domain/notes/note';
import { formatAudioTime, resampleLevels } from '@/domain/notes/recording';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { Slider } from '../ui/Slider';
import { useVoicePlayback } from './useVoicePlayback';
import { BAR_PITCH, Waveform } from './Waveform';

const SEEK_STEP_SEC = 5;

/** A play button and a waveform that seeks by tap, drag, arrow keys or a screen reader. */
export function VoicePlayer({ voiceNote }: { voiceNote: VoiceNote }) {
  const { t } = useTranslation();
  const { isPlaying, positionSec, play, pause, seekTo } = useVoicePlayback(voiceNote);
  const [width, setWidth] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const { durationSec, waveform } = voiceNote;
  const shownSec = draggedSec ?? positionSec;
  const barCount = Math.floor(width / BAR_PITCH);

  return (
    <View style={styles.row}>
      <RoundButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'notes.pause' : 'notes.play')}
        isPrimary={isPlaying}
        onPress={isPlaying ? pause : play}
      />
      <Slider
        label={t('notes.position')}
        value={shownSec}
        maxValue={durationSec}
        valueText={t('notes.positionValue', {
          position: formatAudioTime(shownSec),
          duration: formatAudioTime(durationSec),
        })}
        step={SEEK_STEP_SEC}
        getValueAt={({ x }) => (x / Math.max(1, width)) * durationSec}
        onChange={seekTo}
        onDrag={setDraggedSec}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <Waveform
          levels={resampleLevels(waveform, barCount)}
          activeBarCount={Math.ceil((shownSec / Math.max(1, durationSec)) * barCount)}
          height={30}
        />
      </Slider>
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
  },
  time: { fontVariant: ['tabular-nums'] },
});
