import { MAX_QUESTION_LENGTH } from '@hushleaf/contract/answers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { appSettings } from '@/domain/settings';
import { collapseWhitespace } from '@/domain/text';
import { useOnDeviceAvailabilityQuery } from '@/hooks/queries/askQueries';
import { useSetting } from '@/hooks/queries/useSetting';
import { joinDetails } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { TextEntry } from '../ui/TextEntry';
import { useUsageText } from './useUsageText';

interface QuestionComposerProps {
  isBusy: boolean;
  onSubmit(question: string): void;
}

export function QuestionComposer({ isBusy, onSubmit }: QuestionComposerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { data: availability } = useOnDeviceAvailabilityQuery();
  const [isCloudEnabled] = useSetting(appSettings.cloudAiEnabled);
  const usageText = useUsageText();
  const [text, setText] = useState('');
  const question = collapseWhitespace(text);
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSubmit = question !== '' && !isTooLong && !isBusy;

  function submitQuestion() {
    if (!canSubmit) return;
    Keyboard.dismiss();
    setText('');
    onSubmit(question);
  }

  function getStatusText() {
    if (isTooLong) return t('errors.questionTooLong', { maxLength: MAX_QUESTION_LENGTH });
    if (availability === 'available') return t('ask.onDeviceStatus');
    return isCloudEnabled
      ? joinDetails(usageText?.remaining, usageText?.resets)
      : t('ask.cloudOffStatus');
  }

  return (
    <>
      <View
        style={[styles.box, { backgroundColor: colors.cardBackground, borderColor: colors.border }]}
      >
        <TextEntry
          aria-label={t('ask.question')}
          placeholder={t('ask.placeholder')}
          enterKeyHint="send"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          style={styles.input}
        />
        <RoundButton
          isPrimary
          icon="arrow-up"
          label={t('ask.send')}
          disabled={!canSubmit}
          onPress={submitQuestion}
        />
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        color={isTooLong ? 'errorText' : 'mutedText'}
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {getStatusText()}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
});
