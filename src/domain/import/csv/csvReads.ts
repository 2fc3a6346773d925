import type { Shelf } from '../../books/book';
import type { LocalDate } from '../../localDate';
import type { ImportedRead } from '../importedBook';
import type { DateRange } from './csvDates';

interface RowStatus {
  shelf: Shelf;
  /** Status of the read that the row's shelf implies, besides its finished ones. */
  currentRead?: 'active' | 'abandoned';
}

const ROW_STATUSES = new Map<string, RowStatus>([
  ['read', { shelf: 'finished' }],
  ['to-read', { shelf: 'toRead' }],
  ['currently-reading', { shelf: 'reading', currentRead: 'active' }],
  ['paused', { shelf: 'reading', currentRead: 'active' }],
  ['did-not-finish', { shelf: 'toRead', currentRead: 'abandoned' }],
]);

/** Returns undefined for the name of a custom shelf or tag. */
export function findRowStatus(name: string): RowStatus | undefined {
  return ROW_STATUSES.get(name.toLowerCase().replace(/[\s_]+/g, '-'));
}

/** Whether `tag` is a status as the sites write it, or as `statusCell` of its own row does. */
export function isStatusName(tag: string, statusCell: string): boolean {
  return ROW_STATUSES.has(tag.toLowerCase()) || (tag === statusCell && !!findRowStatus(tag));
}

/** What one row says about its reads, apart from the dates of earlier ones. */
export interface RowReadFields extends RowStatus, Pick<ImportedRead, 'format' | 'length'> {
  readCount: number;
  dateRead: LocalDate | null;
}

function createRowRead(
  { format, length }: RowReadFields,
  status: ImportedRead['status'],
  { start = null, end = null }: Partial<DateRange> = {},
): ImportedRead {
  const startedAt = start && end && start > end ? null : start;
  return { status, startedAt, endedAt: end, rating: null, format, length };
}

/** Returns `reads` as read earlier, dated, abandoned, then active. Ties keep their order. */
export function sortReads(reads: ImportedRead[]): ImportedRead[] {
  if (reads.length < 2) return reads;
  return reads
    .map((read, index) => ({
      read,
      index,
      key: read.status === 'finished' ? (read.endedAt ?? '') : read.status,
    }))
    .sort((left, right) =>
      left.key === right.key ? left.index - right.index : left.key < right.key ? -1 : 1,
    )
    .map(({ read }) => read);
}

/** Creates a finished read per range, read-earlier ones up to `finishedCount`, and the current one. */
function createRowReads(
  row: RowReadFields,
  finishedCount: number,
  ranges: DateRange[],
  currentRange?: Partial<DateRange>,
): ImportedRead[] {
  const reads = ranges.map((range) => createRowRead(row, 'finished', range.end ? range : {}));
  while (reads.length < Math.max(finishedCount, Number(row.shelf === 'finished'))) {
    reads.push(createRowRead(row, 'finished'));
  }
  if (row.currentRead) reads.push(createRowRead(row, row.currentRead, currentRange));
  return sortReads(reads);
}

const toRanges = (end: LocalDate | null): DateRange[] => (end ? [{ start: null, end }] : []);

/** Goodreads's Read Count includes a read that is not finished. */
export function createGoodreadsReads(row: RowReadFields): ImportedRead[] {
  const finishedCount = row.readCount - Number(row.shelf !== 'finished');
  const isDateIgnored = row.currentRead === 'abandoned' && finishedCount <= 0;
  return createRowReads(row, finishedCount, isDateIgnored ? [] : toRanges(row.dateRead));
}

/** StoryGraph's Read Count has only finished reads, and `datesRead` is newest first. */
export function createStoryGraphReads(row: RowReadFields, datesRead: DateRange[]): ImportedRead[] {
  const ranges = datesRead.length > 0 ? datesRead : toRanges(row.dateRead);
  const [newest, ...olderRanges] = ranges;
  if (!newest || !row.currentRead || (newest.end && ranges.length <= row.readCount)) {
    return createRowReads(row, row.readCount, ranges);
  }
  const { start, end } = newest;
  const hasAbandonDate = row.currentRead === 'abandoned' && start && end && start <= end;
  return createRowReads(
    row,
    row.readCount,
    olderRanges,
    hasAbandonDate ? newest : { start: start ?? end },
  );
}

/** Keeps an exported `history`, adjusted to the row's shelf in case that was edited afterwards. */
export function createHushleafReads(row: RowReadFields, history: ImportedRead[]): ImportedRead[] {
  if (history.length === 0) return createGoodreadsReads(row);
  const reads = history.filter((read) => read.status !== 'active');
  const activeRead = history.find((read) => read.status === 'active');
  if (row.shelf === 'reading') return [...reads, activeRead ?? createRowRead(row, 'active')];
  if (row.shelf === 'toRead')
    return activeRead ? [...reads, { ...activeRead, status: 'abandoned' }] : reads;
  if (!activeRead && reads.some((read) => read.status === 'finished')) return reads;
  const end = reads.some((read) => read.endedAt === row.dateRead) ? null : row.dateRead;
  const finishedRead = createRowRead(
    row,
    'finished',
    end ? { start: activeRead?.startedAt, end } : {},
  );
  return [...reads, { ...finishedRead, rating: activeRead?.rating ?? null }];
}
