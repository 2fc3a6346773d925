import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndSessionConfirmation } from '@/components/sessions/useEndSessionConfirmation';
import { MessageView } from '@/components/ui/MessageView';
import { Notice } from '@/components/ui/Notice';
import { PushButton } from '@/components/ui/PushButton';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/services';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/i18n/format';
import type { BackupSource, PreparedRestore } from '@/services/backup/restoreService';
import { CloudBackupList } from './CloudBackupList';
import { useProgressSheet } from './ProgressSheet';
import { RestorePreview } from './RestorePreview';

type RestoreState =
  | { step: 'select'; error?: unknown }
  | { step: 'preview'; restore: PreparedRestore }
  | { step: 'done'; bookCount: number };

interface RestoreFlowProps {
  source: 'file' | 'cloud';
  /** Replaces going back from the first step. */
  onExit?(): void;
  /** Awaited as soon as the library has been replaced. */
  onRestored?(): Promise<void>;
  onOpenLibrary(): void;
}

/** The screens of a restore: select a backup, compare and confirm, and the result. */
export function RestoreFlow({ source, onExit, onRestored, onOpenLibrary }: RestoreFlowProps) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const runWithProgress = useProgressSheet();
  const confirmEndSession = useEndSessionConfirmation();
  const [state, setState] = useState<RestoreState>({ step: 'select' });
  const showSelection = (error?: unknown) => setState({ step: 'select', error });

  useEffect(() => {
    if (state.step === 'preview') return () => void backup.discardRestore(state.restore);
  }, [backup, state]);

  async function previewBackup(backupSource: BackupSource) {
    showSelection();
    const restore = await runWithProgress(
      { title: t('backup.restore.checking'), isCancellable: true },
      (options) => backup.prepareRestore(backupSource, options),
    );
    if (restore) setState({ step: 'preview', restore });
  }
  const selectCloudBackup = useAction(
    (name: string) => previewBackup({ kind: 'cloud', name }),
    showSelection,
  );
  const selectFile = useAction(async () => {
    const document = await backup.pickBackupFile();
    if (document) await previewBackup({ kind: 'file', uri: document.uri });
  }, showSelection);
  const applyRestore = useAction(async (restore: PreparedRestore) => {
    if (!(await confirmEndSession())) return;
    await runWithProgress({ title: t('backup.restore.running') }, (options) =>
      backup.applyRestore(restore, options),
    );
    await onRestored?.();
    playSuccessHaptic();
    setState({ step: 'done', bookCount: restore.records.books.length });
  }, showSelection);

  if (state.step === 'preview') {
    return (
      <RestorePreview
        snapshot={state.restore}
        isBusy={applyRestore.isPending}
        onConfirm={() => applyRestore.run(state.restore)}
        onCancel={() => showSelection()}
      />
    );
  }
  if (state.step === 'done') {
    return (
      <Screen exit="none">
        <MessageView
          icon="checkmark-circle"
          title={t('backup.restore.doneTitle')}
          message={t('backup.restore.doneMessage', { count: state.bookCount })}
        >
          <PushButton label={t('backup.restore.openLibrary')} onPress={onOpenLibrary} />
        </MessageView>
      </Screen>
    );
  }
  return (
    <Screen title={t('backup.restore.title')} onExit={onExit}>
      {state.error !== undefined && <Notice isError message={getErrorMessage(state.error)} />}
      {source === 'cloud' ? (
        <CloudBackupList onSelect={selectCloudBackup.run} />
      ) : (
        <MessageView
          icon="document-text-outline"
          title={t('backup.restore.fileTitle')}
          message={t('backup.restore.fileMessage')}
        >
          <PushButton
            label={t('backup.restore.chooseFile')}
            isBusy={selectFile.isPending}
            onPress={selectFile.run}
          />
        </MessageView>
      )}
    </Screen>
  );
}
