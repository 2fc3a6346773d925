import type { Dependencies } from '../serviceContext';

export function createSessionService(_dependencies: Dependencies<'database'>) {
  return {};
}
