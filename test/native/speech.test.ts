import { beforeAll, expect, test } from 'vitest';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { compileKotlin, compileSwift } from './support/compilers';

const OUTPUT_SAMPLE_RATE = 16_000;
const AMPLITUDE = 30_000;
const temporaryDirectory = createTemporaryDirectory();

/** One second of a 100 Hz sine wave. */
const createTone = (sampleRate) =>
  Array.from({ length: sampleRate }, (_, index) =>
    Math.round(AMPLITUDE * Math.sin((2 * Math.PI * 100 * index) / sampleRate)),
  );

let joinResults;
let resampleLines;
beforeAll(async () => {
  [joinResults, resampleLines] = await Promise.all([
    compileSwift(
      ['modules/speech/ios/Transcript.swift', 'test/native/runners/TranscriptRunner.swift'],
      temporaryDirectory,
    ),
    compileKotlin(
      [
        'modules/speech/android/src/main/java/app/hushleaf/speech/PcmResampler.kt',
        'test/native/runners/ResamplerRunner.kt',
      ],
      temporaryDirectory,
    ),
  ]);
});

test.each([
  ['separate utterances', '0.5:She left.|4:She returned.', 'She left. She returned.'],
  ['cumulative results', '0:She left|0:She left. He stayed.', 'She left. He stayed.'],
  ['a revised first word', '0.5:Sea left.|0.53:She left. He stayed.', 'She left. He stayed.'],
  ['a repeated final result', '0.5:She left.|4:He stayed.|4:He stayed.', 'She left. He stayed.'],
  ['an empty final result', '0:She left.|0:', 'She left.'],
  ['results without timestamps', '0:She left.|0:He stayed.', 'She left. He stayed.'],
  ['a sentence spoken twice', '1:Never.|5:Never.', 'Never. Never.'],
])('the iOS transcript joins %s', (_name, results, expectedText) => {
  expect(joinResults([results])).toEqual([expectedText]);
});

test.each([
  [48_000, 1],
  [44_100, 2],
  [16_000, 1],
  [8000, 1],
])('Android resamples %i Hz with %i channels to 16 kHz mono', (sampleRate, channelCount) => {
  const input = createTone(sampleRate).flatMap((sample) => Array(channelCount).fill(sample));
  const [outputLine] = resampleLines([`${sampleRate} ${channelCount} ${input.join(' ')}`]);
  const samples = outputLine.split(' ').map(Number);
  const expectedSamples = createTone(OUTPUT_SAMPLE_RATE);

  expect(samples).toHaveLength(OUTPUT_SAMPLE_RATE);
  const errors = samples.map((sample, index) => Math.abs(sample - expectedSamples[index]));
  expect(Math.max(...errors)).toBeLessThan(0.05 * AMPLITUDE);
});
