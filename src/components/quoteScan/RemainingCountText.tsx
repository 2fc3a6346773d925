import { useTranslation } from 'react-i18next';
import { useRemainingScanCountQuery } from '@/hooks/queries/quoteScanQueries';
import { AppText } from '../ui/AppText';

export function RemainingCountText() {
  const { t } = useTranslation();
  const { data: count = Infinity } = useRemainingScanCountQuery();
  if (count === Infinity) return null;
  return (
    <AppText variant="caption" color="mutedText" isCentered maxFontSizeMultiplier={1.4}>
      {t('quoteScan.remaining', { count })}
    </AppText>
  );
}
