import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import type { BookRecord } from '@/domain/books/book';
import { getFallbackSpineColor } from '@/domain/books/spineColor';
import { shadows } from '@/theme/metrics';
import { TypographicCover } from './TypographicCover';

interface BookCoverProps {
  /** A library book or a catalogue result. */
  book: Pick<BookRecord, 'title' | 'authors'> &
    Partial<Pick<BookRecord, 'coverUrl' | 'coverPath' | 'spineColor'>>;
  /** The height is 1.5 times this. */
  width: number;
}

/** The stored cover, else the server's, else a typographic one. Hidden from screen readers. */
export function BookCover({ book, width }: BookCoverProps) {
  const { covers, media } = useServices();
  const [loadedUri, setLoadedUri] = useState<string>();
  const uri = book.coverPath
    ? media.getUri(book.coverPath)
    : book.coverUrl && covers.resolveCoverUrl(book.coverUrl);
  const color = book.spineColor ?? getFallbackSpineColor(book.title);
  const shape = { width, height: width * 1.5, borderRadius: Math.max(3, width / 28) };
  return (
    <View aria-hidden style={[shape, { boxShadow: width > 100 ? shadows.cover : shadows.control }]}>
      <View style={[shape, styles.clip, { backgroundColor: color }]}>
        {(!uri || loadedUri !== uri) && (
          <TypographicCover book={book} color={color} width={width} />
        )}
        {uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel=""
            recyclingKey={uri}
            onLoad={() => setLoadedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
