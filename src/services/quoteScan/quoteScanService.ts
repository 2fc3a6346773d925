import type { Dependencies } from '../serviceContext';

export function createQuoteScanService(_dependencies: Dependencies<'database'>) {
  return {};
}
