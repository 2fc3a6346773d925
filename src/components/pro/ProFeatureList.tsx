import { PRO_MONTHLY_ANSWER_LIMIT } from '@hushleaf/contract/answers';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export function ProFeatureList({ title }: { title?: string }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={title}>
      <Row icon="trending-up-outline" label={t('pro.features.trends')} />
      <Row icon="scan-outline" label={t('pro.features.quotes')} />
      <Row icon="image-outline" label={t('pro.features.backgrounds')} />
      <Row
        icon="sparkles-outline"
        label={t('pro.features.answers', { limit: PRO_MONTHLY_ANSWER_LIMIT })}
      />
    </RowGroup>
  );
}
