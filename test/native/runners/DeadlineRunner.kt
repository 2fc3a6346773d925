package app.hushleaf.screentime

/**
 * Reads lines of `action wallMs uptimeMs [unlockAtMs maxRemainingMs]` and prints the remaining
 * milliseconds after each.
 */
fun main() {
  var deadline: BlockDeadline? = null
  for (line in generateSequence(::readlnOrNull)) {
    val fields = line.split(" ")
    val values = fields.mapNotNull { it.toLongOrNull() }
    val now = ClockReading(values[0], values[1])
    when (fields[0]) {
      "apply" -> deadline = BlockDeadline.create(values[2], values[3], deadline, now)
      "clear" -> deadline = null
    }
    println(deadline?.getRemainingMs(now) ?: 0L)
  }
}
