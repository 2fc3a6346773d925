import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { BACKUP_SCOPE } from '@/services/backup/backupSettings';
import { cacheKeys } from './cacheKeys';
import { useLocalQuery } from './useLocalQuery';

export function useCloudStatusQuery() {
  return useLocalQuery([BACKUP_SCOPE, 'cloudStatus'], ({ backup }) => backup.getCloudStatus());
}

export function useRecordCountsQuery() {
  return useLocalQuery([BACKUP_SCOPE, 'recordCounts'], ({ backup }) => backup.countRecords());
}

export function useRestorePointQuery() {
  return useLocalQuery([BACKUP_SCOPE, 'restorePoint'], ({ backup }) => backup.getRestorePoint());
}

/** Lists every install's cloud backups, newest first. */
export function useCloudBackupsQuery() {
  const { backup } = useServices();
  return useQuery({
    queryKey: cacheKeys.external(BACKUP_SCOPE, 'cloudBackups'),
    queryFn: backup.listCloudBackups,
    gcTime: 0,
  });
}
