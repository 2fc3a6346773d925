import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCurrentSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import type { MarkingAction } from '@/domain/quoteScan/marking';
import type { PageLayout } from '@/domain/quoteScan/pageLayout';
import { isMostlyRightToLeft } from '@/domain/quoteScan/scripts';
import { createRange } from '@/domain/quoteScan/selection';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';

const MAX_LIST_HEIGHT_RATIO = 0.55;

interface WordPickerSheetProps {
  layout: PageLayout;
  dispatch(action: MarkingAction): void;
}

/** Marks a quote without gestures: every word is a full-size button, in reading order. */
export function WordPickerSheet({ layout, dispatch }: WordPickerSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { closeSheet } = useCurrentSheet();
  const { height } = useSafeAreaFrame();
  const [anchorIndex, setAnchorIndex] = useState<number | null>(null);
  const getPrompt = (index: number | null) =>
    index === null
      ? t('quoteScan.picker.firstWord')
      : t('quoteScan.hints.lastWord', { word: layout.words[index]?.text });

  function selectWord(index: number) {
    if (anchorIndex === null) {
      setAnchorIndex(index);
      AccessibilityInfo.announceForAccessibility(getPrompt(index));
    } else {
      dispatch({ type: 'markRange', range: createRange(layout, anchorIndex, index) });
      closeSheet();
    }
  }

  return (
    <Sheet title={t('quoteScan.picker.open')} subtitle={getPrompt(anchorIndex)}>
      <ScrollView nestedScrollEnabled style={{ maxHeight: height * MAX_LIST_HEIGHT_RATIO }}>
        <View style={[styles.words, isMostlyRightToLeft(layout.words) && styles.reversed]}>
          {layout.words.map(({ text }, index) => (
            <Pressable
              key={index}
              role="button"
              onPress={() => selectWord(index)}
              style={({ pressed }) => [
                styles.word,
                { backgroundColor: pressed ? colors.accentTint : colors.controlBackground },
                index === anchorIndex && { backgroundColor: colors.accentSolid },
              ]}
            >
              <AppText
                variant="paragraph"
                color={index === anchorIndex ? 'onAccent' : 'text'}
                isCentered
              >
                {text}
              </AppText>
            </Pressable>
          ))}
        </View>
      </ScrollView>
      <PushButton variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  reversed: { flexDirection: 'row-reverse' },
  word: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.small,
  },
});
