export interface Clock {
  /** Wall-clock time in epoch milliseconds. It can jump in either direction. */
  now(): number;
}
