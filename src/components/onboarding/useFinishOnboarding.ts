import { useServices } from '@/contexts/services';
import { usePreferences } from '@/stores/preferences';

/** Returns the function that replaces onboarding with the Library. */
export function useFinishOnboarding(): () => void {
  const { analytics } = useServices();
  return () => {
    usePreferences.setState({ isOnboardingDone: true });
    analytics.trackEvent({ name: 'onboardingCompleted' });
  };
}
