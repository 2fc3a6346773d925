import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { getFallbackSpineColor } from '@/domain/books/spineColor';
import { MAX_SPINE_HEIGHT, type SpineBook } from '@/domain/books/spineLayout';
import { SPINE_GAP } from '@/domain/books/spineRows';
import type { Background } from '@/domain/pro/background';
import { usePreviewBooksQuery } from '@/hooks/queries/proQueries';
import { GUTTER, radii } from '@/theme/metrics';
import { ShelfBoard } from '../books/ShelfBoard';
import { Spine } from '../books/Spine';
import { AppText } from '../ui/AppText';
import { SectionHeader } from '../ui/SectionHeader';
import { BackgroundPlate } from './BackgroundPlate';
import { BackgroundLayers } from './ShelfBackground';

/** Spines that illustrate the shelf of an empty library, as [title key, page count]. */
const EXAMPLE_SPINES = [
  ['first', 420],
  ['second', 300],
  ['third', 900],
  ['fourth', 120],
  ['fifth', 520],
] as const;

export function BackgroundPreview({ background }: { background: Background }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { data: ownBooks } = usePreviewBooksQuery();
  const exampleBooks = EXAMPLE_SPINES.map(([id, pageCount]): SpineBook => {
    const title = t(`pro.background.previewSpines.${id}`);
    const spineColor = getFallbackSpineColor(title);
    return { id, title, pageCount, spineColor, authors: [], audioMinutes: null };
  });
  const hasImage = background.name !== 'none';
  return (
    <View
      accessible
      role="img"
      aria-label={t('pro.background.preview', {
        name: t(`pro.background.names.${background.name}`),
      })}
      style={[styles.frame, { backgroundColor: colors.cardBackground }]}
    >
      {hasImage && <BackgroundLayers background={background} topInset={GUTTER} />}
      <View aria-hidden>
        <View style={styles.headings}>
          <AppText variant="title">{t('common.tabs.Library')}</AppText>
          <BackgroundPlate isVisible={hasImage}>
            <SectionHeader title={t('pro.background.previewShelf')} />
          </BackgroundPlate>
        </View>
        <View style={styles.spines}>
          {(ownBooks?.length === 0 ? exampleBooks : ownBooks)?.map((book) => (
            <Spine key={book.id} book={book} />
          ))}
        </View>
        <ShelfBoard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: 28, borderRadius: radii.sheet, overflow: 'hidden' },
  headings: { alignItems: 'flex-start', gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  spines: {
    height: MAX_SPINE_HEIGHT,
    marginTop: 32,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPINE_GAP,
    paddingLeft: GUTTER,
  },
});
