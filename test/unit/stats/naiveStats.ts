import { addDays } from '@/domain/localDate';

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
const getDistance = (entry) => entry.endPosition - entry.startPosition;

/** Computes every statistic from raw table rows, with no roll-up and none of the app's rules. */
export function createNaiveStats({ reads, sessions, entries, tags }) {
  const endedSessions = sessions.filter((session) => session.state === 'ended');
  const isAudioEntry = (entry) => reads.find((read) => read.id === entry.readId).format === 'audio';
  const streakDates = new Set([
    ...endedSessions
      .filter((session) => session.readMs >= 60_000)
      .flatMap((session) => [session.startedOn, session.lastRanOn]),
    ...entries.filter((entry) => getDistance(entry) > 0).map((entry) => entry.date),
  ]);
  const countDaysEndingAt = (date) =>
    streakDates.has(date) ? 1 + countDaysEndingAt(addDays(date, -1)) : 0;

  function getRemainder(read) {
    if (read.format === 'audio' || read.length === null) return 0;
    const positions = entries
      .filter((entry) => entry.readId === read.id)
      .map((entry) => entry.endPosition);
    return Math.max(0, read.length - Math.max(read.startPosition, ...positions));
  }

  function getTotals({ start, end }) {
    const isInPeriod = (date) => date !== null && date >= start && date <= end;
    const periodEntries = entries.filter((entry) => isInPeriod(entry.date));
    const finishedReads = reads.filter((read) => isInPeriod(read.finishedAt));
    const pageEntries = periodEntries.filter((entry) => !isAudioEntry(entry));
    const untimedEntries = periodEntries.filter((entry) => isAudioEntry(entry) && !entry.sessionId);
    const periodSessions = endedSessions.filter((session) => isInPeriod(session.lastRanOn));
    return {
      pageCount: sumBy(pageEntries, getDistance) + sumBy(finishedReads, getRemainder),
      readMs:
        sumBy(periodSessions, (session) => session.readMs) +
        sumBy(untimedEntries, getDistance) * 60_000,
      finishedCount: finishedReads.length,
    };
  }

  const listFinishedReads = (year?, tagKey?) =>
    reads.filter(
      (read) =>
        read.status === 'finished' &&
        (!year || (!read.readEarlier && read.finishedAt.startsWith(String(year)))) &&
        (!tagKey || tags.some((tag) => tag.bookId === read.bookId && tag.tagKey === tagKey)),
    );

  return {
    getTotals,
    listFinishedReads,
    listDays: (dates) =>
      dates
        .map((date) => ({ date, ...getTotals({ start: date, end: date }) }))
        .filter(
          (day) => day.pageCount || day.readMs || day.finishedCount || streakDates.has(day.date),
        ),
    getStreak: (today) => ({
      dayCount: countDaysEndingAt(today) || countDaysEndingAt(addDays(today, -1)),
      includesToday: streakDates.has(today),
      longestDayCount: Math.max(0, ...[...streakDates].map(countDaysEndingAt)),
    }),
    listTagTotals: (year) =>
      [...new Set(tags.map((tag) => tag.tagKey))]
        .sort()
        .map((tagKey) => [tagKey, listFinishedReads(year, tagKey).length])
        .filter(([, readCount]) => readCount > 0)
        .sort((left, right) => right[1] - left[1]),
  };
}
