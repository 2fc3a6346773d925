import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/contexts/services';
import { hasErrorCode } from '@/domain/appError';
import type { TitleChoice, TitleChoices } from '@/domain/import/clippings/clippingsPlan';
import type { ImportFile, ParseOptions } from '@/domain/import/importFile';
import type { ImportPlan } from '@/domain/import/importRecords';
import { getErrorMessage } from '@/i18n/format';
import type { PickedDocument } from '@/platform/documentPicker';
import type { TaskOptions } from '@/services/cooperativeScheduling';
import { playSuccessHaptic } from './haptics';
import { showErrorToast, showToast } from './toasts';
import { useAction } from './useAction';

export interface ImportProgress {
  phase: 'reading' | 'importing';
  fraction: number;
}

type ImportStep =
  | { name: 'source' }
  | { name: 'dateOrder'; document: PickedDocument; ambiguousDate: string }
  | { name: 'preview'; fileName: string; plan: ImportPlan; file: ImportFile }
  | { name: 'summary'; fileName: string; plan: ImportPlan };

/** The state of the import screen. Unmounting cancels a running task, which then writes nothing. */
export function useImportFlow() {
  const { imports } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'source' });
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const choicesRef = useRef<TitleChoices>(new Map());
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Cancels the previous task and returns the signal of the next. */
  function createSignal(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function runTask(
    phase: ImportProgress['phase'],
    task: (options: Required<TaskOptions>) => Promise<ImportStep>,
  ) {
    setError(null);
    setProgress({ phase, fraction: 0 });
    try {
      setStep(
        await task({
          signal: createSignal(),
          onProgress: (fraction) => setProgress({ phase, fraction }),
        }),
      );
    } finally {
      setProgress(null);
    }
  }

  function reportError(taskError: Error) {
    if (hasErrorCode(taskError, 'taskCancelled')) showToast(getErrorMessage(taskError));
    else setError(taskError);
  }

  /** Reads `pickedDocument`, or else a file that the reader picks now. */
  const readFile = useAction(
    async (parseOptions: ParseOptions, pickedDocument?: PickedDocument) => {
      const document = pickedDocument ?? (await imports.pickDocument());
      if (!document) return;
      choicesRef.current = new Map();
      await runTask('reading', async ({ signal, onProgress }) => {
        const file = await imports.parseDocument(document, {
          ...parseOptions,
          signal,
          onProgress: (fraction) => onProgress(0.75 * fraction),
        });
        if ('prompt' in file)
          return { name: 'dateOrder', document, ambiguousDate: file.ambiguousDate };
        const plan = await imports.previewImport(file, {
          signal,
          onProgress: (fraction) => onProgress(0.75 + 0.25 * fraction),
        });
        return { name: 'preview', fileName: document.name, file, plan };
      });
    },
    reportError,
  );

  const commitImport = useAction(async (isLookupAllowed: boolean) => {
    if (step.name !== 'preview') return;
    await runTask('importing', async (options) => {
      const plan = await imports.commitImport(step.file, {
        ...options,
        choices: choicesRef.current,
        isLookupAllowed,
      });
      return { name: 'summary', fileName: step.fileName, plan };
    });
    playSuccessHaptic();
  }, reportError);

  function chooseTitle(key: string, choice: TitleChoice) {
    if (step.name !== 'preview') return;
    choicesRef.current = new Map(choicesRef.current).set(key, choice);
    const signal = createSignal();
    imports.previewImport(step.file, { choices: choicesRef.current, signal }).then(
      (plan) => signal.aborted || setStep({ ...step, plan }),
      (previewError) => signal.aborted || showErrorToast(previewError),
    );
  }

  const cancelTask = () => controllerRef.current?.abort();

  function restartFlow() {
    cancelTask();
    setStep({ name: 'source' });
  }

  return {
    step,
    progress,
    error,
    readFile,
    commitImport,
    chooseTitle,
    cancelTask,
    restartFlow,
    dismissError: () => setError(null),
  };
}
