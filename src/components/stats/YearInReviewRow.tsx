import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

/** Leads to the share image of a year that has ended. */
export function YearInReviewRow({ year, finishedCount }: { year: number; finishedCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="sparkles-outline"
        label={t('stats.review.title', { year })}
        description={t('stats.review.description', { count: finishedCount })}
        onPress={() => navigation.navigate('ShareComposer', { year })}
      />
    </RowGroup>
  );
}
