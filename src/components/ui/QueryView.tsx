import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '@/domain/appError';
import { useAnnouncement } from '@/hooks/announcements';
import { getErrorMessage } from '@/i18n/format';
import { MessageView } from './MessageView';
import { PushButton } from './PushButton';
import { SkeletonBlock } from './SkeletonBlock';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  skeleton?: ReactNode;
  /** Omit it to render only the loading and error states. */
  children?(data: Data): ReactNode;
}

/** Renders a query's loading state, its error with a retry button, or its data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const errorMessage = query.error ? getErrorMessage(query.error) : '';
  useAnnouncement(errorMessage, { isAlert: true });
  if (query.error) {
    return (
      <MessageView
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={errorMessage}
      >
        {!hasErrorCode(query.error, 'bookNotFound', 'readNotFound') && (
          <PushButton
            label={t('common.tryAgain')}
            variant="secondary"
            onPress={() => query.refetch()}
          />
        )}
      </MessageView>
    );
  }
  if (query.data !== undefined) return children?.(query.data);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton ??
        [88, 140, 88].map((height, index) => <SkeletonBlock key={index} height={height} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12 },
});
