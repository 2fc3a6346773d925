import type { Dependencies } from '../serviceContext';

export function createImportService(_dependencies: Dependencies<'database'>) {
  return {};
}
