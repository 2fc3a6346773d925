import { type CsvExportDependencies, exportCsv } from './csvExport';

export function createImportService(dependencies: CsvExportDependencies) {
  return { exportCsv: () => exportCsv(dependencies) };
}
