import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PushButton } from '@/components/ui/PushButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentSheet } from '@/contexts/sheets';

const TOPICS = [
  ['choice', 'apps-outline'],
  ['unlock', 'lock-open-outline'],
  ['privacy', 'phone-portrait-outline'],
] as const;

/** Precedes the system's first screen-time prompt. */
export function BlockingExplanationSheet({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={t('sessions.explanation.title')} subtitle={t('sessions.explanation.subtitle')}>
      <RowGroup>
        {TOPICS.map(([topic, icon]) => (
          <Row
            key={topic}
            icon={icon}
            label={t(`sessions.explanation.${topic}Title`)}
            description={t(`sessions.explanation.${topic}Message`)}
          />
        ))}
      </RowGroup>
      <View style={styles.buttons}>
        <PushButton
          label={t('sessions.explanation.continue')}
          onPress={() => {
            onContinue();
            closeSheet();
          }}
        />
        <PushButton
          label={t('sessions.explanation.notNow')}
          variant="secondary"
          onPress={closeSheet}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8, marginTop: 4 },
});
