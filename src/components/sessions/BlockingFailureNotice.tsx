import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/services';
import type { BlockingFailure } from '@/domain/sessions/sessionSettings';
import { useAuthorizationQuery } from '@/hooks/queries/sessionQueries';
import { useAction } from '@/hooks/useAction';
import { OpenAuthorizationButton } from './OpenAuthorizationButton';

/** Says why the session runs plain, and offers the step that restores blocking. */
export function BlockingFailureNotice({ failure }: { failure: BlockingFailure }) {
  const { t } = useTranslation();
  const { sessions } = useServices();
  const authorizationQuery = useAuthorizationQuery();
  const retryBlocking = useAction(() =>
    sessions.retryBlocking().finally(authorizationQuery.refetch),
  );
  const isAuthorizedAgain = failure === 'notAuthorized' && authorizationQuery.data === 'authorized';
  return (
    <Notice
      title={t('sessions.failure.title')}
      message={t(`sessions.failure.${isAuthorizedAgain ? 'authorized' : failure}`)}
    >
      {authorizationQuery.data === 'denied' ? (
        <OpenAuthorizationButton />
      ) : (
        <TextButton
          label={t('sessions.failure.blockNow')}
          disabled={authorizationQuery.isPending}
          onPress={retryBlocking.run}
        />
      )}
    </Notice>
  );
}
