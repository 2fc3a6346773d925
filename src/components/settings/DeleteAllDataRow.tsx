import { useTranslation } from 'react-i18next';
import { useProgressSheet } from '@/components/backup/ProgressSheet';
import { useEndSessionConfirmation } from '@/components/sessions/useEndSessionConfirmation';
import { useConfirmation } from '@/components/ui/ConfirmationSheet';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const confirm = useConfirmation();
  const confirmEndSession = useEndSessionConfirmation();
  const runWithProgress = useProgressSheet();
  const deleteAllData = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await confirmEndSession())) return;
    await runWithProgress({ title: t('settings.deleteAll.running') }, backup.deleteAllData);
    showToast(t('settings.deleteAll.done'));
  });
  return (
    <Row
      icon="trash-outline"
      label={t('settings.deleteAll.label')}
      isDestructive
      onPress={deleteAllData.run}
    />
  );
}
