import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { useConfirmation } from '@/components/ui/ConfirmationSheet';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { ServicesContext } from '@/contexts/services';
import { AppError } from '@/domain/appError';
import { type Recovery, useRecovery } from '@/hooks/useRecovery';
import { getErrorMessage } from '@/i18n/format';
import type { DeviceDependencies } from '@/services/dependencies';

interface RecoveryScreenProps {
  device: DeviceDependencies;
  error: unknown;
  onRetry(): Promise<void>;
  onRecovered(recovery: Recovery): void;
}

/** Shown instead of the app when its database cannot be opened or migrated. */
export function RecoveryScreen({ device, error, onRetry, onRecovered }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const confirm = useConfirmation();
  const { isBusy, getRecovery, runAction } = useRecovery(device);
  const [restore, setRestore] = useState<{ source: 'file' | 'cloud'; recovery: Recovery }>();

  const startRestore = (source: 'file' | 'cloud') =>
    runAction(async () => setRestore({ source, recovery: await getRecovery() }));

  async function startEmptyLibrary() {
    const isConfirmed = await confirm({
      title: t('backup.recovery.startEmptyTitle'),
      message: t('backup.recovery.startEmptyMessage'),
      confirmLabel: t('backup.recovery.startEmptyConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const recovery = await getRecovery();
    await recovery.adoptDatabase();
    onRecovered(recovery);
  }

  if (restore) {
    const { source, recovery } = restore;
    return (
      <ServicesContext value={recovery.services}>
        <QueryClientProvider client={recovery.queryClient}>
          <RestoreFlow
            source={source}
            onExit={() => setRestore(undefined)}
            onRestored={recovery.adoptDatabase}
            onOpenLibrary={() => onRecovered(recovery)}
          />
        </QueryClientProvider>
      </ServicesContext>
    );
  }
  const provider = t(`backup.providers.${device.cloudStorage.provider}`);
  return (
    <Screen exit="none">
      <MessageView
        icon="bandage-outline"
        title={t('backup.recovery.title')}
        message={error instanceof AppError ? getErrorMessage(error) : t('backup.recovery.message')}
      >
        <PushButton
          label={t('common.tryAgain')}
          disabled={isBusy}
          onPress={() => runAction(onRetry)}
        />
        <PushButton
          label={t('backup.restore.fromCloud', { provider })}
          variant="secondary"
          disabled={isBusy}
          onPress={() => startRestore('cloud')}
        />
        <PushButton
          label={t('backup.restore.fromFile')}
          variant="secondary"
          disabled={isBusy}
          onPress={() => startRestore('file')}
        />
        <TextButton
          label={t('backup.recovery.startEmpty')}
          color="mutedText"
          disabled={isBusy}
          onPress={() => runAction(startEmptyLibrary)}
        />
      </MessageView>
    </Screen>
  );
}
