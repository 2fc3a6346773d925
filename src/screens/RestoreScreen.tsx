import { RestoreFlow } from '@/components/backup/RestoreFlow';
import { useFinishOnboarding } from '@/components/onboarding/useFinishOnboarding';
import type { ScreenProps } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';

export function RestoreScreen({ navigation, route }: ScreenProps<'Restore'>) {
  const isOnboardingDone = usePreferences((preferences) => preferences.isOnboardingDone);
  const finishOnboarding = useFinishOnboarding();
  return (
    <RestoreFlow
      source={route.params.source}
      onOpenLibrary={
        isOnboardingDone ? () => navigation.popTo('Tabs', { screen: 'Library' }) : finishOnboarding
      }
    />
  );
}
