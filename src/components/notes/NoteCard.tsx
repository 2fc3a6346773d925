import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import { toLocalDate } from '@/domain/localDate';
import { getEntryText, type NoteEntry } from '@/domain/notes/noteEntry';
import { buildPreview } from '@/domain/notes/preview';
import { useToday } from '@/hooks/useToday';
import { formatRecentDate, joinDetails } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { NoteMenuSheet } from './NoteMenuSheet';
import { useOpenEntry } from './useOpenEntry';
import { VoicePlayer } from './VoicePlayer';

interface NoteCardProps {
  entry: NoteEntry;
  hasBookTitle?: boolean;
  /** Search text whose matches are highlighted. */
  query?: string;
}

export const NoteCard = memo(function NoteCard({ entry, hasBookTitle, query }: NoteCardProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openEntry = useOpenEntry();
  const openSheet = useOpenSheet();
  const today = useToday();
  const text = getEntryText(entry);
  const isQuote = entry.kind === 'quote';
  const details = joinDetails(
    isQuote && entry.page !== null && t('notes.page', { page: entry.page }),
    isQuote && entry.source !== 'manual' && t(`notes.sources.${entry.source}`),
    entry.kind === 'voiceNote' && t('notes.kinds.voiceNote'),
    formatRecentDate(toLocalDate(entry.createdAt), today),
  );
  const matchStyle = [
    styles.match,
    { backgroundColor: colors.accentTint, color: colors.accentText },
  ];

  return (
    <Card style={styles.card}>
      {entry.kind === 'voiceNote' && (
        <View style={styles.player}>
          <VoicePlayer key={entry.id} voiceNote={entry} />
        </View>
      )}
      <Touchable onPress={() => openEntry(entry)} style={styles.body}>
        {text !== '' && (
          <View style={isQuote && [styles.quote, { borderColor: colors.accentFill }]}>
            <AppText numberOfLines={5}>
              {buildPreview(text, query).map((segment, index) =>
                segment.isMatch ? (
                  <Text key={index} style={matchStyle}>
                    {segment.text}
                  </Text>
                ) : (
                  segment.text
                ),
              )}
            </AppText>
          </View>
        )}
        <View style={styles.details}>
          {hasBookTitle && (
            <AppText variant="captionStrong" numberOfLines={1}>
              {entry.bookTitle}
            </AppText>
          )}
          <AppText variant="caption" color="mutedText">
            {details}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label={t(`notes.options.${entry.kind}`)}
        onPress={() => openSheet(<NoteMenuSheet entry={entry} />)}
        style={styles.menuButton}
      >
        <Icon name="ellipsis-horizontal" size={18} color="mutedText" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  player: { paddingHorizontal: 14, paddingTop: 12 },
  body: { gap: 8, padding: 14 },
  quote: { borderLeftWidth: 3, paddingLeft: 12 },
  match: { fontFamily: fontFamilies.bold },
  details: { marginRight: MIN_TOUCH_SIZE - 8 },
  menuButton: {
    position: 'absolute',
    right: 2,
    bottom: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
