export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Applies separately to the rows and the reads of one CSV file; Read Count multiplies the latter. */
export const MAX_RECORD_COUNT = 250_000;
export const MAX_READS_PER_BOOK = 2_000;
