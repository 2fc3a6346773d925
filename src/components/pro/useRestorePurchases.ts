import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';

export function useRestorePurchases() {
  const { t } = useTranslation();
  const { pro } = useServices();
  const { run, isPending } = useAction(async () => {
    if ((await pro.restorePurchases()) === 'restored') showToast(t('pro.restored'));
  });
  return { run, label: t(isPending ? 'pro.restoring' : 'pro.restore') };
}
