import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { showErrorToast } from '@/hooks/toasts';
import { formatNumber } from '@/i18n/format';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import type { IconName } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextButton } from '../ui/TextButton';
import { ImportHeading } from './ImportHeading';

const SOURCES = ['goodreads', 'storygraph', 'clippings'] as const;
export type ImportSource = (typeof SOURCES)[number];

const EXPORT_PAGE_URLS = {
  goodreads: 'https://www.goodreads.com/review/import',
  storygraph: 'https://app.thestorygraph.com/user-export',
};

const KEPT_ICONS = {
  shelves: 'library-outline',
  ratings: 'star',
  halfStars: 'star-half',
  rereads: 'repeat',
  dates: 'calendar-outline',
  tags: 'pricetag-outline',
  reviews: 'create-outline',
  highlights: 'color-wand-outline',
  notes: 'create-outline',
  pages: 'document-text-outline',
} satisfies Record<string, IconName>;

const KEPT_DATA: Record<ImportSource, (keyof typeof KEPT_ICONS)[]> = {
  goodreads: ['shelves', 'ratings', 'rereads', 'dates', 'tags', 'reviews'],
  storygraph: ['shelves', 'halfStars', 'rereads', 'dates', 'tags', 'reviews'],
  clippings: ['highlights', 'notes', 'pages', 'dates'],
};

const ILLUSTRATION_BOOKS = [
  { title: 'Persuasion', authors: [], pageCount: 250 },
  { title: 'Middlemarch', authors: [], pageCount: 800 },
  { title: 'Dracula', authors: [], pageCount: 420 },
  { title: 'Jane Eyre', authors: [], pageCount: 530 },
  { title: 'Walden', authors: [], pageCount: 220 },
  { title: 'The Odyssey', authors: [], pageCount: 480 },
];

interface SourceGuideProps {
  source: ImportSource;
  onChangeSource(source: ImportSource): void;
}

/** Explains how to get the file from each source. */
export function SourceGuide({ source, onChangeSource }: SourceGuideProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <ImportHeading
        books={ILLUSTRATION_BOOKS}
        title={t('imports.heroTitle')}
        subtitle={t('imports.heroMessage')}
      />
      <SegmentedControl
        label={t('imports.source')}
        options={SOURCES}
        value={source}
        getOptionLabel={(option) => t(`imports.formats.${option}`)}
        onChange={onChangeSource}
      />
      <Card style={styles.card}>
        <AppText role="heading" variant="strong">
          {t('imports.stepsTitle')}
        </AppText>
        {t(`imports.steps.${source}`, { returnObjects: true }).map((text, index) => (
          <View key={text} style={styles.step}>
            <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
              <AppText variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.2}>
                {formatNumber(index + 1)}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{text}</AppText>
          </View>
        ))}
        {source !== 'clippings' && (
          <TextButton
            role="link"
            label={t('imports.openExportPage', { site: t(`imports.formats.${source}`) })}
            onPress={() => openURL(EXPORT_PAGE_URLS[source]).catch(showErrorToast)}
            style={styles.link}
          />
        )}
      </Card>
      <AppText variant="captionStrong" color="mutedText" isCentered style={styles.chipsTitle}>
        {t('imports.keptTitle')}
      </AppText>
      <View style={styles.chips}>
        {KEPT_DATA[source].map((name) => (
          <Chip key={name} icon={KEPT_ICONS[name]} label={t(`imports.kept.${name}`)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  step: { flexDirection: 'row', gap: 12 },
  badge: {
    width: 26,
    height: 26,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepText: { flex: 1, paddingTop: 2 },
  link: { marginVertical: -8 },
  chipsTitle: { marginBottom: -6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
