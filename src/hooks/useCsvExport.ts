import { useServices } from '@/contexts/services';
import { useAction } from './useAction';

/** Returns the action that writes the library to a CSV file and opens the share sheet. */
export function useCsvExport() {
  const { imports } = useServices();
  return useAction(() => imports.exportCsv());
}
