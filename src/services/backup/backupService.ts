import type { Dependencies } from '../serviceContext';

export function createBackupService(_dependencies: Dependencies<'database'>) {
  return {};
}
