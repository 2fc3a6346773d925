import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useOnDeviceAvailabilityQuery } from '@/hooks/queries/askQueries';
import { useAction } from '@/hooks/useAction';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { CloudAiRow } from './CloudAiRow';

export function AiOptionsSheet() {
  const { t } = useTranslation();
  const { ask } = useServices();
  const query = useOnDeviceAvailabilityQuery();
  const download = useAction(() => ask.downloadModel().finally(query.refetch));
  const availability = download.isPending ? 'downloading' : query.data;
  const isDownloadable = availability === 'downloadable';
  return (
    <Sheet title={t('ask.options')} subtitle={t('ask.optionsMessage')}>
      <RowGroup>
        <Row
          icon="phone-portrait-outline"
          label={t('ask.onDeviceAi')}
          description={availability && t(`ask.availability.${availability}`)}
          actionLabel={isDownloadable ? t('ask.download') : undefined}
          onPress={isDownloadable ? download.run : undefined}
        />
        <CloudAiRow />
      </RowGroup>
    </Sheet>
  );
}
