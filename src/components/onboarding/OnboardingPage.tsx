import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';
import { FadeInView } from './FadeInView';

const ONBOARDING_STEPS = ['shelves', 'focus', 'rereads', 'consent', 'backup'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface StepProps {
  onChangeStep(step: OnboardingStep): void;
}

interface OnboardingPageProps extends StepProps {
  step: OnboardingStep;
  illustration: ReactNode;
  /** Replaces the step's own title. */
  title?: string;
  /** Replaces the step's own message. */
  message?: string;
  headerAction?: ReactNode;
  buttons: ReactNode;
  children?: ReactNode;
}

export function getAdjacentStep(step: OnboardingStep, offset: 1 | -1): OnboardingStep {
  return ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + offset] ?? step;
}

export function OnboardingPage({
  step,
  illustration,
  title,
  message,
  headerAction,
  buttons,
  children,
  onChangeStep,
}: OnboardingPageProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const stepIndicator = (
    <View
      accessible
      role="img"
      aria-label={t('settings.onboarding.step', {
        number: stepIndex + 1,
        total: ONBOARDING_STEPS.length,
      })}
      style={styles.dots}
    >
      {ONBOARDING_STEPS.map((name) => (
        <View
          key={name}
          style={[
            styles.dot,
            name === step
              ? { width: 22, backgroundColor: colors.accentFill }
              : { backgroundColor: colors.inactiveFill },
          ]}
        />
      ))}
    </View>
  );
  return (
    <Screen
      exit={stepIndex === 0 ? 'none' : 'back'}
      onExit={() => onChangeStep(getAdjacentStep(step, -1))}
      actions={headerAction}
      background={
        <LinearGradient
          colors={[colors.background, colors.accentTint, colors.background]}
          style={styles.gradient}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          {stepIndicator}
          {buttons}
        </>
      }
    >
      <FadeInView key={step} aria-hidden style={styles.illustration}>
        {illustration}
      </FadeInView>
      <View style={styles.texts}>
        <AppText role="heading" aria-live="polite" variant="title" isCentered>
          {title ?? t(`settings.onboarding.${step}.title`)}
        </AppText>
        <AppText variant="paragraph" color="mutedText" isCentered style={styles.message}>
          {message ?? t(`settings.onboarding.${step}.message`)}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '78%' },
  content: { justifyContent: 'center' },
  illustration: { alignItems: 'center', marginBottom: 12 },
  texts: { alignItems: 'center', gap: 6, marginBottom: 8 },
  message: { width: '100%', maxWidth: 320 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: 10 },
  dot: { width: 7, height: 7, borderRadius: radii.full },
});
