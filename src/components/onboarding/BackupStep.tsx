import { useTranslation } from 'react-i18next';
import { AppIconTile } from '@/components/settings/AppIconTile';
import { PushButton } from '@/components/ui/PushButton';
import { OnboardingPage, type StepProps } from './OnboardingPage';
import { useFinishOnboarding } from './useFinishOnboarding';

export function BackupStep({ onChangeStep }: StepProps) {
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  return (
    <OnboardingPage
      step="backup"
      onChangeStep={onChangeStep}
      illustration={<AppIconTile icon="cloud-done" />}
      buttons={
        <PushButton label={t('settings.onboarding.backup.finish')} onPress={finishOnboarding} />
      }
    />
  );
}
