import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { BackupStep } from '@/components/onboarding/BackupStep';
import { ConsentStep } from '@/components/onboarding/ConsentStep';
import { IntroductionStep } from '@/components/onboarding/IntroductionStep';
import { getAdjacentStep, type OnboardingStep } from '@/components/onboarding/OnboardingPage';

export function OnboardingScreen() {
  const [step, setStep] = useState<OnboardingStep>('shelves');

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 'shelves') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(getAdjacentStep(step, -1));
        return true;
      });
      return () => subscription.remove();
    }, [step]),
  );

  if (step === 'consent') return <ConsentStep onChangeStep={setStep} />;
  if (step === 'backup') return <BackupStep onChangeStep={setStep} />;
  return <IntroductionStep step={step} onChangeStep={setStep} />;
}
