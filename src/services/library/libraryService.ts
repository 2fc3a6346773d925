import type { Dependencies } from '../serviceContext';

export function createLibraryService(_dependencies: Dependencies<'database'>) {
  return {};
}
