import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi, useStore } from 'zustand';
import { LinearProgress } from '@/components/ui/LinearProgress';
import { PushButton } from '@/components/ui/PushButton';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenSheet } from '@/contexts/sheets';
import type { TaskOptions } from '@/services/cooperativeScheduling';

/** A task that ends sooner shows no sheet. */
const OPEN_DELAY_MS = 200;

interface ProgressSheetProps {
  title: string;
  progress: StoreApi<number>;
  onCancel?(): void;
}

function ProgressSheet({ title, progress, onCancel }: ProgressSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} subtitle={t('backup.keepOpen')} onRequestClose={() => undefined}>
      <LinearProgress label={title} fraction={useStore(progress)} />
      {onCancel && <PushButton label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    </Sheet>
  );
}

/**
 * Returns a function that runs `task` behind a sheet, which closes when the task settles or reports
 * a progress of 1. It resolves to undefined as soon as the reader cancels.
 */
export function useProgressSheet() {
  const openSheet = useOpenSheet();
  return <Result,>(
    { title, isCancellable }: { title: string; isCancellable?: boolean },
    task: (options: TaskOptions) => Promise<Result>,
  ) =>
    new Promise<Result | undefined>((resolve, reject) => {
      const progress = createStore(() => 0);
      const controller = new AbortController();
      let closeSheet: (() => void) | undefined;
      const timer = setTimeout(() => {
        const onCancel = isCancellable ? cancelTask : undefined;
        closeSheet = openSheet(
          <ProgressSheet title={title} progress={progress} onCancel={onCancel} />,
        );
      }, OPEN_DELAY_MS);

      function hideSheet() {
        clearTimeout(timer);
        closeSheet?.();
      }
      function cancelTask() {
        controller.abort();
        hideSheet();
        resolve(undefined);
      }
      task({
        signal: controller.signal,
        onProgress: (fraction) => (fraction < 1 ? progress.setState(fraction) : hideSheet()),
      })
        .finally(hideSheet)
        .then(resolve, reject);
    });
}
