import { StyleSheet, Text, View } from 'react-native';
import type { BookRecord } from '@/domain/books/book';
import { getSpineTextColor } from '@/domain/books/spineColor';
import { splitTitle } from '@/domain/books/titleParts';
import { clamp } from '@/domain/numbers';
import { bookColors } from '@/theme/bookColors';
import { fontFamilies } from '@/theme/typography';

interface TypographicCoverProps {
  book: Pick<BookRecord, 'title' | 'authors'>;
  color: string;
  width: number;
}

/** The lettering of a cover that has no image. It fills a parent of colour `color`. */
export function TypographicCover({ book, color, width }: TypographicCoverProps) {
  const title = splitTitle(book.title).mainTitle;
  const textColor = getSpineTextColor(color);
  const longestWordLength = Math.max(...title.split(' ').map((word) => word.length));
  const titleSize = width * clamp(1.3 / longestWordLength, 0.08, title.length > 30 ? 0.095 : 0.13);
  const leafSize = width * 0.42;
  return (
    <View
      style={[styles.cover, { paddingVertical: width * 0.16, paddingHorizontal: width * 0.06 }]}
    >
      <View style={[styles.hinge, { width: width * 0.035 }]} />
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[
          styles.title,
          { color: textColor, fontSize: titleSize, lineHeight: titleSize * 1.2 },
        ]}
      >
        {title}
      </Text>
      <View
        style={[
          styles.leaf,
          {
            width: leafSize,
            height: leafSize,
            borderColor: textColor,
            borderTopRightRadius: leafSize * 0.7,
            borderBottomLeftRadius: leafSize * 0.7,
          },
        ]}
      />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.author, { color: textColor, fontSize: width * 0.068 }]}
      >
        {book.authors[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'space-between' },
  hinge: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    backgroundColor: bookColors.shade,
    opacity: 0.16,
  },
  title: { fontFamily: fontFamilies.serif, textAlign: 'center' },
  leaf: { alignSelf: 'center', borderWidth: 1, opacity: 0.65 },
  author: { fontFamily: fontFamilies.semibold, textAlign: 'center', textTransform: 'uppercase' },
});
