package app.hushleaf.speech

import java.nio.ByteBuffer
import java.nio.ByteOrder
import java.nio.ShortBuffer

private const val FRAMES_PER_BUFFER = 1024

/** Reads lines of `sampleRate channelCount sample...` and prints the resampled values of each. */
fun main() {
  for (line in generateSequence(::readlnOrNull)) {
    val values = line.split(" ").map { it.toInt() }
    val (sampleRate, channelCount) = values
    val resampler = PcmResampler(sampleRate, channelCount)
    val bytes = values.drop(2).map { it.toShort() }.chunked(FRAMES_PER_BUFFER * channelCount)
      .flatMap { resampler.convertSamples(ShortBuffer.wrap(it.toShortArray())).toList() }
    val samples = ByteBuffer.wrap(bytes.toByteArray()).order(ByteOrder.LITTLE_ENDIAN).asShortBuffer()
    println(List(samples.limit()) { samples[it] }.joinToString(" "))
  }
}
