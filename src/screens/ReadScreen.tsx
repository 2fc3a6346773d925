import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ReadLog } from '@/components/progress/ReadLog';
import { ReadActions } from '@/components/reads/ReadActions';
import { ReadFormSheet } from '@/components/reads/ReadFormSheet';
import { ReadOverview } from '@/components/reads/ReadOverview';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useOpenSheet } from '@/contexts/sheets';
import { useReadQuery } from '@/hooks/queries/readQueries';
import { getReadTitle } from '@/i18n/readLabels';
import type { ScreenProps } from '@/navigation/routes';

export function ReadScreen({ route }: ScreenProps<'Read'>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const query = useReadQuery(route.params.readId);
  // A deleted read stays drawn while its screen slides out.
  const isFocused = useIsFocused();
  if (!query.data || (query.error && isFocused)) {
    return (
      <Screen>
        <QueryView query={query} />
      </Screen>
    );
  }

  const { history, read } = query.data;
  return (
    <Screen
      title={getReadTitle(history, read)}
      actions={
        <TextButton
          label={t('common.edit')}
          aria-label={t('reads.read.edit')}
          onPress={() => openSheet(<ReadFormSheet book={history.book} read={read} />)}
        />
      }
    >
      <ReadOverview book={history.book} read={read} />
      <ReadLog readId={read.id} />
      <ReadActions history={history} read={read} />
    </Screen>
  );
}
