import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useCurrentSheet, useOpenSheet } from '@/contexts/sheets';
import { useCurrentSessionQuery } from '@/hooks/queries/sessionQueries';

function EndSessionSheet({ title, onConfirm }: { title?: string; onConfirm(): void }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const session = useCurrentSessionQuery().data?.session;
  const hasEnded = session?.state === 'ended';
  useEffect(() => {
    if (hasEnded) closeSheet();
  }, [closeSheet, hasEnded]);
  return (
    <ConfirmationSheet
      title={title ?? t('sessions.endConfirmation.title')}
      message={t(`sessions.endConfirmation.${session?.blocking ? 'blocking' : 'plain'}Message`)}
      confirmLabel={t('sessions.endConfirmation.confirm')}
      cancelLabel={t('sessions.endConfirmation.cancel')}
      isDestructive
      onConfirm={onConfirm}
    />
  );
}

/**
 * Returns a function that asks whether to end the active session early, without ending it. The
 * answer is false if the session reaches its deadline first.
 */
export function useEndSessionPrompt() {
  const openSheet = useOpenSheet();
  return (title?: string) =>
    new Promise<boolean>((resolve) => {
      openSheet(<EndSessionSheet title={title} onConfirm={() => resolve(true)} />, () =>
        resolve(false),
      );
    });
}
