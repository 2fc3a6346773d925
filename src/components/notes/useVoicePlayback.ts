import { useNavigation } from '@react-navigation/native';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/services';
import { AppError } from '@/domain/appError';
import type { VoiceNote } from '@/domain/notes/note';
import { clamp } from '@/domain/numbers';
import { showErrorToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';

const UPDATE_INTERVAL_MS = 100;
/** A native player can report a pause at the end of the file before it reports the finish. */
const END_TOLERANCE_SEC = 0.2;

let pauseLatestPlayer: (() => void) | undefined;

/** Pauses the voice note that is playing, if any, and registers the one that follows it. */
export function takeAudioFocus(pausePlayer?: () => void): void {
  pauseLatestPlayer?.();
  pauseLatestPlayer = pausePlayer;
}

/** A native player exists only during playback, so a list of voice notes holds at most one. */
export function useVoicePlayback({ fileUri, durationSec }: VoiceNote) {
  const { media } = useServices();
  const navigation = useNavigation();
  const playbackRef = useRef<{ player: AudioPlayer; subscription: { remove(): void } }>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  const pause = useCallback(() => {
    const playback = playbackRef.current;
    if (!playback) return;
    playbackRef.current = null;
    playback.subscription.remove();
    playback.player.pause();
    playback.player.remove();
    playback.player.release();
    setIsPlaying(false);
  }, []);
  useEffect(() => pause, [pause]);
  useEffect(() => navigation.addListener('blur', pause), [navigation, pause]);

  const { run: play } = useAction(async () => {
    takeAudioFocus(pause);
    const player = createAudioPlayer(media.getUri(fileUri), { updateInterval: UPDATE_INTERVAL_MS });
    let hasLoaded = false;
    let hasPlayed = false;

    function reportFailure() {
      if (playbackRef.current?.player !== player) return;
      pause();
      showErrorToast(new AppError('playbackFailed', { fileUri }));
    }
    async function startPlayer() {
      hasLoaded = true;
      if (positionSec > 0 && positionSec < durationSec) await player.seekTo(positionSec);
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (playbackRef.current?.player === player) player.play();
    }
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reportFailure();
      else if (status.didJustFinish) {
        pause();
        setPositionSec(0);
      } else if (status.playing) {
        hasPlayed = true;
        setPositionSec(Math.min(status.currentTime, durationSec));
      } else if (hasPlayed && !status.isBuffering && player.paused) {
        // The system paused the player: a call, the background or unplugged headphones.
        pause();
        if (status.duration > 0 && status.currentTime >= status.duration - END_TOLERANCE_SEC)
          setPositionSec(0);
      } else if (status.isLoaded && !hasLoaded) startPlayer().catch(reportFailure);
    });
    playbackRef.current = { player, subscription };
    setIsPlaying(true);
    if (player.isLoaded) startPlayer().catch(reportFailure);
  });

  function seekTo(seconds: number) {
    const targetSec = clamp(seconds, 0, durationSec);
    setPositionSec(targetSec);
    playbackRef.current?.player.seekTo(targetSec).catch(showErrorToast);
  }

  return { isPlaying, positionSec, play, pause, seekTo };
}
