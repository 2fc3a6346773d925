import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { collapseWhitespace } from '@/domain/text';
import { showToast } from '@/hooks/toasts';
import { useAction } from '@/hooks/useAction';
import { joinDetails } from '@/i18n/format';
import type { Answer } from '@/services/ask/askService';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';
import { useOpenEntry } from '../notes/useOpenEntry';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Touchable } from '../ui/Touchable';

/** Splitting by this pattern puts the markers at the odd indexes. */
const MARKER_PATTERN = / ?(\[\d{1,2}\])/g;

export function AnswerCard({ answer: { provider, text, sources } }: { answer: Answer }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openEntry = useOpenEntry();
  const copyAnswer = useAction(async () => {
    await setStringAsync(text.replace(MARKER_PATTERN, ''));
    showToast(t('notes.copied'));
  });
  return (
    <View>
      <View style={styles.header}>
        <Icon
          name={provider === 'cloud' ? 'cloud-outline' : 'phone-portrait-outline'}
          size={16}
          color="accentText"
        />
        <AppText variant="captionStrong" color="accentText" style={styles.fill}>
          {t(`ask.providers.${provider}`)}
        </AppText>
        <Touchable
          aria-label={t('ask.copyAnswer')}
          onPress={copyAnswer.run}
          style={styles.copyButton}
        >
          <Icon name="copy-outline" size={18} color="mutedText" />
        </Touchable>
      </View>
      <AppText selectable variant="paragraph" style={styles.answer}>
        {text.split(MARKER_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} style={[styles.marker, { color: colors.accentText }]}>
              {`\u00a0${part}`}
            </Text>
          ),
        )}
      </AppText>
      <RowGroup title={t('ask.sources')}>
        {sources.map((source, index) => (
          <Touchable key={source.id} onPress={() => openEntry(source)} style={styles.source}>
            <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
              <AppText variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            </View>
            <View style={styles.fill}>
              <AppText variant="label" numberOfLines={1}>
                {joinDetails(source.bookTitle, t(`ask.sourceKinds.${source.kind}`))}
              </AppText>
              <AppText variant="caption" color="mutedText" numberOfLines={1}>
                {collapseWhitespace(source.text)}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={17} color="mutedText" />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 4 },
  fill: { flex: 1 },
  copyButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  answer: { marginBottom: 14, paddingHorizontal: 4 },
  marker: { fontFamily: fontFamilies.bold, fontSize: 13 },
  source: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
