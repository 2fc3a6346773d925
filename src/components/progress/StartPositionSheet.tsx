import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { getStartPositionRange, type ReadLog } from '@/domain/progress/readLog';
import { useReadLogQuery } from '@/hooks/queries/progressQueries';
import { usePositionDraft } from '@/hooks/usePositionDraft';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { QuerySheet } from '../ui/QuerySheet';
import { Sheet } from '../ui/Sheet';
import { PositionInput } from './PositionInput';
import { SaveProgressButton } from './SaveProgressButton';

function StartPositionForm({ log }: { log: ReadLog }) {
  const { t } = useTranslation();
  const { progress } = useServices();
  const field = usePositionDraft(log.read, getStartPositionRange(log), log.read.startPosition);
  const requestClose = useSheetDiscardGuard(field.isChanged);
  return (
    <Sheet
      title={t('progress.startPosition')}
      subtitle={t('progress.startPositionHint')}
      isTitleCentered
      onRequestClose={requestClose}
    >
      <PositionInput field={field} />
      <SaveProgressButton
        submitPosition={field.submitPosition}
        onSave={(position) => progress.setStartPosition(log.read.id, position)}
      />
    </Sheet>
  );
}

export function StartPositionSheet({ readId }: { readId: string }) {
  const logQuery = useReadLogQuery({ readId });
  return <QuerySheet query={logQuery}>{(log) => <StartPositionForm log={log} />}</QuerySheet>;
}
