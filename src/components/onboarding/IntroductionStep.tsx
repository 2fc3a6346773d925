import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PushButton } from '@/components/ui/PushButton';
import { TextButton } from '@/components/ui/TextButton';
import { clamp } from '@/domain/numbers';
import { GUTTER } from '@/theme/metrics';
import { FocusIllustration } from './FocusIllustration';
import { getAdjacentStep, OnboardingPage, type StepProps } from './OnboardingPage';
import { RereadsIllustration } from './RereadsIllustration';
import { ShelvesIllustration } from './ShelvesIllustration';

const ILLUSTRATIONS = {
  shelves: ShelvesIllustration,
  focus: FocusIllustration,
  rereads: RereadsIllustration,
};
/** Illustrations are laid out at this size, and scaled to the screen. */
const CANVAS = { width: 300, height: 324 };
/** Height of the system bars, header, texts and footer. */
const RESERVED_HEIGHT = 410;

export function IntroductionStep({
  step,
  onChangeStep,
}: StepProps & { step: keyof typeof ILLUSTRATIONS }) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const scale = clamp(
    Math.min((width - 3 * GUTTER) / CANVAS.width, (height - RESERVED_HEIGHT) / CANVAS.height),
    0.65,
    1.25,
  );
  const Illustration = ILLUSTRATIONS[step];
  return (
    <OnboardingPage
      step={step}
      onChangeStep={onChangeStep}
      headerAction={
        <TextButton label={t('settings.onboarding.skip')} onPress={() => onChangeStep('consent')} />
      }
      illustration={
        <View
          style={[
            styles.canvas,
            { transform: [{ scale }], marginVertical: (CANVAS.height * (scale - 1)) / 2 },
          ]}
        >
          <Illustration />
        </View>
      }
      buttons={
        <PushButton
          label={t('settings.onboarding.next')}
          onPress={() => onChangeStep(getAdjacentStep(step, 1))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  canvas: { ...CANVAS, alignItems: 'center', justifyContent: 'center' },
});
