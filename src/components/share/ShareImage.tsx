import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { AppThemeProvider } from '@/contexts/theme';
import { SHARE_IMAGE_PIXELS, type ShareContent, type ShareLayout } from '@/domain/share/shareImage';
import { joinDetails } from '@/i18n/format';
import { darkColors, lightColors } from '@/theme/colors';
import { shareColors } from '@/theme/statsColors';
import { fontFamilies } from '@/theme/typography';
import { LeafMark } from '../ui/LeafMark';
import { ShelfArtwork } from './ShelfArtwork';
import { StackArtwork } from './StackArtwork';

export const SHARE_ASPECT_RATIO = SHARE_IMAGE_PIXELS.width / SHARE_IMAGE_PIXELS.height;
const DESIGN_WIDTH = 360;
const ARTWORKS = { shelf: ShelfArtwork, stack: StackArtwork };

export interface ShareImageProps {
  content: ShareContent;
  layout: ShareLayout;
  appearance: 'light' | 'dark';
}

/** Draws the same picture at any `width`, so that the preview matches the exported file. */
export const ShareImage = memo(function ShareImage({
  content: { year, finishedCount, pageCount, books },
  layout,
  appearance,
  width,
}: ShareImageProps & { width: number }) {
  const { t } = useTranslation();
  const unit = width / DESIGN_WIDTH;
  const Artwork = ARTWORKS[layout];
  const heading = t('stats.share.heading', { year });
  const summary = joinDetails(
    t('common.bookCount', { count: finishedCount }),
    pageCount > 0 && t('common.pageCount', { count: pageCount }),
    books.length < finishedCount && t('stats.share.latestShown', { shownCount: books.length }),
  );
  const renderText = (text: string, weight: keyof typeof fontFamilies, size: number) => (
    <Text
      allowFontScaling={false}
      style={{
        color: (appearance === 'dark' ? darkColors : lightColors).text,
        fontFamily: fontFamilies[weight],
        fontSize: size * unit,
        lineHeight: 1.35 * size * unit,
      }}
    >
      {text}
    </Text>
  );

  return (
    <AppThemeProvider appearance={appearance}>
      <LinearGradient
        accessible
        role="img"
        aria-label={t('stats.share.preview', {
          layout: t(`stats.share.layouts.${layout}`),
          heading,
          summary,
        })}
        colors={shareColors[appearance].background}
        style={[
          styles.image,
          {
            width,
            height: width / SHARE_ASPECT_RATIO,
            paddingTop: 24 * unit,
            paddingBottom: 16 * unit,
          },
        ]}
      >
        <View style={styles.titles}>
          {renderText(heading, 'extraBold', 28)}
          {renderText(summary, 'medium', 13)}
        </View>
        <Artwork books={books} unit={unit} />
        <View style={[styles.brand, { gap: 6 * unit }]}>
          <LeafMark size={15 * unit} color="text" />
          {renderText(t('common.appName'), 'semibold', 12)}
        </View>
      </LinearGradient>
    </AppThemeProvider>
  );
});

const styles = StyleSheet.create({
  image: { alignItems: 'center', justifyContent: 'space-between' },
  titles: { alignItems: 'center' },
  brand: { flexDirection: 'row', alignItems: 'center' },
});
