import type { Dependencies } from '../serviceContext';

export function createNoteService(_dependencies: Dependencies<'database'>) {
  return {};
}
