import type { Dependencies } from '../serviceContext';

export function createStatsService(_dependencies: Dependencies<'database'>) {
  return {};
}
