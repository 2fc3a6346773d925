import { clamp, sumValues } from '../numbers';

export const MAX_RECORDING_MINUTES = 30;
export const WAVEFORM_LENGTH = 48;
const SILENCE_DECIBELS = -55;

export interface Recording {
  /** The recorder's temporary file. */
  uri: string;
  durationMs: number;
  /** Input levels from 0 to 1, sampled at a fixed interval. */
  levels: number[];
}

/** Converts a meter reading in dBFS to a level from 0 to 1. */
export function toInputLevel(decibels = SILENCE_DECIBELS): number {
  return clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
}

/** Returns `length` levels, each the mean of its part of `levels`, rounded to two decimals. */
export function resampleLevels(levels: number[], length: number): number[] {
  return Array.from({ length }, (_, index) => {
    const start = Math.floor((index * levels.length) / length);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / length));
    const sum = sumValues(levels.slice(start, end));
    return Math.round((sum / (end - start)) * 100) / 100;
  });
}

/** Formats a duration or playback position as "0:48". */
export function formatAudioTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}
