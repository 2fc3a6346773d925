import { useTranslation } from 'react-i18next';
import { useProgressSheet } from '@/components/backup/ProgressSheet';
import { useEndSessionConfirmation } from '@/components/sessions/useEndSessionConfirmation';
import { useConfirmation } from '@/components/ui/ConfirmationSheet';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { formatBackupSummary } from '@/i18n/backupLabels';
import type { RestorePoint } from '@/services/backup/backupSettings';

export function UndoRestoreRow({ restorePoint }: { restorePoint: RestorePoint }) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const confirm = useConfirmation();
  const confirmEndSession = useEndSessionConfirmation();
  const runWithProgress = useProgressSheet();
  const summary = formatBackupSummary(restorePoint, useToday());
  const undoRestore = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('backup.undo.title'),
      message: t('backup.undo.message', { summary }),
      confirmLabel: t('backup.undo.confirm'),
    });
    if (!isConfirmed || !(await confirmEndSession())) return;
    await runWithProgress({ title: t('backup.restore.running') }, (options) =>
      backup.undoRestore(options),
    );
    showToast(t('backup.undo.done'));
  });
  return (
    <Row
      icon="arrow-undo-outline"
      label={t('backup.undo.label')}
      description={summary}
      onPress={undoRestore.run}
    />
  );
}
