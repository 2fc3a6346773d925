import { PRO_MONTHLY_ANSWER_LIMIT } from '@hushleaf/contract/answers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import { AppError } from '@/domain/appError';
import { appSettings } from '@/domain/settings';
import { useOnDeviceAvailabilityQuery } from '@/hooks/queries/askQueries';
import { useIsPro } from '@/hooks/queries/proQueries';
import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/i18n/format';
import type { QuestionRequest } from '@/services/ask/askService';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { AiOptionsSheet } from './AiOptionsSheet';
import { useUsageText } from './useUsageText';

/** Asks the turn's question again, with `changes` applied to its request. */
export type RetryQuestion = (changes?: Partial<QuestionRequest>) => void;

interface NoticeContent {
  title?: string;
  message?: string;
  icon?: IconName;
  isError?: boolean;
  actions: ({ label: string; onPress(): void } | false)[];
}

/** Says why a question has no answer and, given `onRetry`, offers the ways forward. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: RetryQuestion }) {
  const { t } = useTranslation();
  const { ask, settings } = useServices();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isPro = useIsPro();
  const usageText = useUsageText();
  const { data: availability } = useOnDeviceAvailabilityQuery();
  const retry: RetryQuestion = (changes) => onRetry?.(changes);
  const enableCloud = useAction(() =>
    settings.setValue(appSettings.cloudAiEnabled, true).then(() => retry()),
  );
  const refreshUsage = useAction(() => ask.refreshCloudUsage().then(() => retry()));
  const retryAction = { label: t('common.tryAgain'), onPress: retry };

  function getContent(): NoticeContent {
    switch (error instanceof AppError && error.code) {
      case 'cloudAiOff':
        return {
          icon: 'cloud-offline-outline',
          title: t('ask.cloudOffTitle'),
          actions: [
            { label: t('ask.turnOnCloud'), onPress: enableCloud.run },
            availability === 'available'
              ? { label: t('ask.askOnDevice'), onPress: () => retry({ prefersCloud: false }) }
              : availability !== 'unsupported' && {
                  label: t('ask.setUpOnDevice'),
                  onPress: () => openSheet(<AiOptionsSheet />),
                },
          ],
        };
      case 'monthlyLimitReached':
        return {
          icon: 'hourglass-outline',
          title: t('ask.limitTitle'),
          message: `${getErrorMessage(error)} ${usageText?.limitReset ?? ''}`,
          actions: [
            !isPro && {
              label: t('ask.getPro', { limit: PRO_MONTHLY_ANSWER_LIMIT }),
              onPress: () => navigation.navigate('Paywall'),
            },
            { label: t('ask.askAgain'), onPress: refreshUsage.run },
          ],
        };
      case 'noRelevantNotes':
        return {
          icon: 'search',
          actions: [{ label: t('ask.askAnyway'), onPress: () => retry({ isOverview: true }) }],
        };
      case 'noTextNotes':
        return { actions: [] };
      case 'onDeviceAiBusy':
      case 'onDeviceAiFailed':
      case 'onDeviceAiLanguage':
      case 'onDeviceAiRefused':
        return {
          isError: true,
          actions: [
            retryAction,
            { label: t('ask.askCloud'), onPress: () => retry({ prefersCloud: true }) },
          ],
        };
      default:
        return { isError: true, actions: [retryAction] };
    }
  }

  const { actions, message = getErrorMessage(error), ...noticeProps } = getContent();
  return (
    <Notice message={message} {...noticeProps}>
      {onRetry &&
        actions.length > 0 &&
        actions.map((action) => action && <TextButton key={action.label} {...action} />)}
    </Notice>
  );
}
