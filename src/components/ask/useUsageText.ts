import { useTranslation } from 'react-i18next';
import { toLocalDate } from '@/domain/localDate';
import { useCloudUsageQuery } from '@/hooks/queries/askQueries';
import { formatDate } from '@/i18n/format';

/** Returns the texts about the monthly cloud answers, or undefined until the count has loaded. */
export function useUsageText() {
  const { t } = useTranslation();
  const { data: usage } = useCloudUsageQuery();
  if (!usage) return undefined;
  const date = formatDate(toLocalDate(usage.resetsAt), { day: 'numeric', month: 'short' });
  return {
    remaining: t('ask.remaining', usage),
    resets: t('ask.resets', { date }),
    limitReset: t('ask.limitReset', { limit: usage.limit, date }),
  };
}
