import { keepPreviousData } from '@tanstack/react-query';
import { useToday } from '../useToday';
import { useLocalQuery } from './useLocalQuery';

/** The number of scanned quotes that can still be saved today; Infinity with Pro. */
export function useRemainingScanCountQuery() {
  return useLocalQuery<number>(
    ['quoteScan', 'remainingCount', useToday()],
    ({ quoteScan }) => quoteScan.getRemainingCount(),
    { placeholderData: keepPreviousData },
  );
}
