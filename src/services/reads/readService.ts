import type { Dependencies } from '../serviceContext';

export function createReadService(_dependencies: Dependencies<'database'>) {
  return {};
}
