import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/i18n/format';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface QuerySheetProps<Data> {
  query: { data: Data | undefined; error: Error | null };
  /** Renders the `<Sheet>`. */
  children(data: Data): ReactNode;
}

/** Delays a sheet until its local data has loaded, so that it opens at its final height. */
export function QuerySheet<Data>({ query, children }: QuerySheetProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return null;
  return (
    <Sheet title={t('common.loadFailed')}>
      <Notice isError message={getErrorMessage(query.error)} />
    </Sheet>
  );
}
