import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';

/** The photo that a quote was scanned from, at full width. A missing file shows nothing. */
export function QuotePhoto({ path }: { path: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { media } = useServices();
  const [aspectRatio, setAspectRatio] = useState<number | null>(3 / 4);
  if (aspectRatio === null) return null;
  return (
    <Image
      accessible
      accessibilityLabel={t('notes.photo')}
      source={{ uri: media.getUri(path) }}
      // A copy in the disk cache would outlast the quote.
      cachePolicy="none"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setAspectRatio(null)}
      style={{
        width: '100%',
        aspectRatio,
        borderRadius: radii.medium,
        backgroundColor: colors.cardBackground,
      }}
    />
  );
}
