import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { useEndSessionPrompt } from './EndSessionSheet';

export function UnblockAppsRow() {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const confirmEnd = useEndSessionPrompt();
  const unblockApps = useAction(async () => {
    // An unreadable database must not keep apps blocked.
    const session = await sessions.findActiveSession().catch(() => null);
    if (session && !(await confirmEnd())) return;
    await sessions.endSession();
    if (!session) showToast(t('sessions.unblock.done'));
  });
  return (
    <Row
      icon="lock-open-outline"
      label={t('sessions.unblock.label')}
      description={t('sessions.unblock.description')}
      accessory={null}
      onPress={unblockApps.run}
    />
  );
}
