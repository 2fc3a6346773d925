import type { Dependencies } from '../serviceContext';

export function createProService(_dependencies: Dependencies<'database'>) {
  return {};
}
