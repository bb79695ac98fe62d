export { BackupCard } from './backup-card';
export { ExportCard } from './export-card';
export { useCalendarExport } from './use-exports';
