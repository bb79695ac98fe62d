export { BackupCard } from './backup-card';
export { ExportCard } from './export-card';
export { useExports } from './use-exports';
