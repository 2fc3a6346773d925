import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCsvExport } from '@/hooks/useCsvExport';

export function DataGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportCsv = useCsvExport();
  return (
    <RowGroup title={t('settings.groups.data')}>
      <Row
        icon="download-outline"
        label={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <Row
        icon="grid-outline"
        label={t('settings.exportCsv')}
        description={t('settings.exportCsvDescription')}
        disabled={exportCsv.isPending}
        onPress={exportCsv.run}
      />
    </RowGroup>
  );
}
