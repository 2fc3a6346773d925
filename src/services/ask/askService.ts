import type { Dependencies } from '../serviceContext';

export function createAskService(_dependencies: Dependencies<'database'>) {
  return {};
}
