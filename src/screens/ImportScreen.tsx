import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClippingsReport } from '@/components/import/ClippingsReport';
import { CsvReport } from '@/components/import/CsvReport';
import { DateOrderQuestion } from '@/components/import/DateOrderQuestion';
import { ImportProgressView } from '@/components/import/ImportProgressView';
import { LookupStatus, LookupSwitch } from '@/components/import/LookupControls';
import { type ImportSource, SourceGuide } from '@/components/import/SourceGuide';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { Screen } from '@/components/ui/Screen';
import { countPlannedItems } from '@/domain/import/importRecords';
import { useImportFlow } from '@/hooks/useImportFlow';
import { getErrorMessage } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { step, progress, error, ...flow } = useImportFlow();
  const [source, setSource] = useState<ImportSource>('goodreads');
  const [isLookupAllowed, setIsLookupAllowed] = useState(true);
  const title = t('imports.title');
  const pickButton = (
    <PushButton
      label={t(
        step.name === 'source' && !error ? 'imports.chooseFile' : 'imports.chooseAnotherFile',
      )}
      icon="folder-open-outline"
      isBusy={flow.readFile.isPending}
      onPress={() => flow.readFile.run({ isClippingsExpected: source === 'clippings' })}
    />
  );

  if (progress) {
    return (
      <Screen title={title} onExit={flow.cancelTask}>
        <ImportProgressView {...progress} onCancel={flow.cancelTask} />
      </Screen>
    );
  }
  if (error) {
    return (
      <Screen title={title} onExit={flow.dismissError} footer={pickButton}>
        <MessageView
          icon="alert-circle-outline"
          title={t('imports.failedTitle')}
          message={getErrorMessage(error)}
        />
      </Screen>
    );
  }
  if (step.name === 'source') {
    return (
      <Screen title={title} footer={pickButton}>
        <SourceGuide source={source} onChangeSource={setSource} />
      </Screen>
    );
  }
  if (step.name === 'dateOrder') {
    return (
      <Screen title={title} onExit={flow.restartFlow}>
        <DateOrderQuestion
          ambiguousDate={step.ambiguousDate}
          onAnswer={(dateOrder) => flow.readFile.run({ dateOrder }, step.document)}
        />
      </Screen>
    );
  }

  const { plan, fileName } = step;
  const isDone = step.name === 'summary';
  const count = countPlannedItems(plan);
  const previewButton =
    count === 0 ? (
      pickButton
    ) : (
      <PushButton
        label={t(plan.format === 'clippings' ? 'imports.importClippings' : 'imports.importBooks', {
          count,
        })}
        onPress={() => flow.commitImport.run(isLookupAllowed)}
      />
    );
  const summaryButtons = (
    <ButtonRow>
      <PushButton
        label={t('imports.importAnother')}
        variant="secondary"
        onPress={flow.restartFlow}
      />
      <PushButton
        label={t('imports.goToLibrary')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
      />
    </ButtonRow>
  );
  return (
    <Screen
      title={title}
      isScrollable={false}
      onExit={isDone ? undefined : flow.restartFlow}
      footer={isDone ? summaryButtons : previewButton}
    >
      {plan.format === 'clippings' ? (
        <ClippingsReport
          key={step.name}
          plan={plan}
          fileName={fileName}
          isDone={isDone}
          onChoose={flow.chooseTitle}
        />
      ) : (
        <CsvReport
          key={step.name}
          plan={plan}
          fileName={fileName}
          isDone={isDone}
          lookupControl={
            isDone ? (
              <LookupStatus />
            ) : (
              <LookupSwitch isOn={isLookupAllowed} onChange={setIsLookupAllowed} />
            )
          }
        />
      )}
    </Screen>
  );
}
