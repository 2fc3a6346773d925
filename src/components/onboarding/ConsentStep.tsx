import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppIconTile } from '@/components/settings/AppIconTile';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PushButton } from '@/components/ui/PushButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useServices } from '@/contexts/services';
import { appSettings } from '@/domain/settings';
import { useAction } from '@/hooks/useAction';
import { OnboardingPage, type StepProps } from './OnboardingPage';

const FACTS = [
  { name: 'shared', icon: 'stats-chart-outline' },
  { name: 'notShared', icon: 'eye-off-outline' },
  { name: 'notLinked', icon: 'finger-print-outline' },
] as const;
const ANSWERS = ['no', 'yes'] as const;

export function ConsentStep({ onChangeStep }: StepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useServices();
  const saveAnswer = useAction(async (answer: (typeof ANSWERS)[number]) => {
    await settings.setValue(appSettings.analyticsConsent, answer);
    onChangeStep('backup');
  });
  return (
    <OnboardingPage
      step="consent"
      onChangeStep={onChangeStep}
      illustration={<AppIconTile icon="pulse" />}
      buttons={
        <ButtonRow>
          {ANSWERS.map((answer) => (
            <PushButton
              key={answer}
              label={t(`settings.onboarding.consent.${answer}`)}
              variant="secondary"
              onPress={() => saveAnswer.run(answer)}
            />
          ))}
        </ButtonRow>
      }
    >
      <RowGroup>
        {FACTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            label={t(`settings.onboarding.consent.${name}`)}
            description={t(`settings.onboarding.consent.${name}Description`)}
          />
        ))}
      </RowGroup>
      <TextButton
        label={t('settings.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </OnboardingPage>
  );
}
