import type { Dependencies } from '../serviceContext';

export function createProgressService(_dependencies: Dependencies<'database'>) {
  return {};
}
