import { AppError } from '../appError';
import { getMaxLength, MAX_AUDIO_MINUTES, MAX_PAGE_COUNT } from '../books/book';
import { addDays, type LocalDate } from '../localDate';
import { isValidRating, type Rating } from '../rating';
import { getEndDate, type Read } from './read';
import { hasSameUnit, type ReadSummary } from './readHistory';

export function validateRating(rating: Rating | null): void {
  if (rating !== null && !isValidRating(rating)) throw new AppError('ratingInvalid', { rating });
}

export function assertNoActiveSession(reads: ReadSummary[]): void {
  const read = reads.find(({ activity }) => activity.hasActiveSession);
  if (read) throw new AppError('bookHasActiveSession', { readId: read.id });
}

/** Returns today, or `startedAt` if travel or a clock change has put it after today. */
export function getMaxEndDate(startedAt: LocalDate | null, today: LocalDate): LocalDate {
  return startedAt !== null && startedAt > today ? startedAt : today;
}

function validateDates(read: Read, today: LocalDate, storedRead?: Read): void {
  const { startedAt } = read;
  const endedAt = getEndDate(read);
  for (const date of [startedAt, endedAt]) {
    if (date !== null && (Number.isNaN(Date.parse(date)) || addDays(date, 0) !== date)) {
      throw new AppError('readDateInvalid', { date });
    }
  }
  if (startedAt !== null && endedAt !== null && endedAt < startedAt) {
    throw new AppError('readEndsBeforeStart', { startedAt, endedAt });
  }
  // A stored date stays valid when travel or a clock change moves today before it.
  if (startedAt !== null && startedAt > today && startedAt !== storedRead?.startedAt) {
    throw new AppError('readDateInFuture', { startedAt, today });
  }
  const isEndDateStored = storedRead !== undefined && endedAt === getEndDate(storedRead);
  if (endedAt !== null && endedAt > getMaxEndDate(startedAt, today) && !isEndDateStored) {
    throw new AppError('readDateInFuture', { endedAt, today });
  }
}

export type Edition = Pick<Read, 'format' | 'length'>;

/** Checks `length`, and that the progress of `storedRead` keeps its unit and stays within it. */
export function validateEdition({ format, length }: Edition, storedRead?: ReadSummary): void {
  const isAudio = format === 'audio';
  const maxLength = getMaxLength(format);
  if (length !== null && !(Number.isInteger(length) && length >= 1 && length <= maxLength)) {
    throw new AppError('readLengthInvalid', {
      length,
      maxPages: MAX_PAGE_COUNT,
      maxHours: MAX_AUDIO_MINUTES / 60,
    });
  }
  if (!storedRead) return;

  const { position, entryCount } = storedRead.activity;
  if (!hasSameUnit(format, storedRead.format)) {
    if (position > 0 || entryCount > 0) {
      throw new AppError(isAudio ? 'readLoggedInPages' : 'readLoggedInMinutes', { position });
    }
    assertNoActiveSession([storedRead]);
  }
  if (length !== null && length < position) {
    throw isAudio
      ? new AppError('lengthBelowLoggedTime', {
          hours: Math.floor(position / 60),
          minutes: position % 60,
        })
      : new AppError('lengthBelowLoggedPage', { position });
  }
}

/** Returns `read` if it can be stored, as a new read or in place of `storedRead`. */
export function validateRead(read: Read, today: LocalDate, storedRead?: ReadSummary): Read {
  validateRating(read.rating);
  validateDates(read, today, storedRead);
  validateEdition(read, storedRead);
  return read;
}
