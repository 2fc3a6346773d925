import { StyleSheet, Text, View } from 'react-native';
import { getSpineTextColor } from '@/domain/books/spineColor';
import { layOutSpine, type SpineBook } from '@/domain/books/spineLayout';
import { getSurname } from '@/domain/books/textKeys';
import {
  arrangeStacks,
  layOutStackedBook,
  STACK_COLUMN_WIDTH,
} from '@/domain/share/bookArrangement';
import { fontFamilies } from '@/theme/typography';
import { SpineShape } from '../books/Spine';
import { ScaledBoard } from './ScaledBoard';
import type { ArtworkProps } from './ShelfArtwork';

const BOARD_HEIGHT = 7;
/** Title and surname together; past it, the title has the spine to itself. */
const MAX_LETTERING_LENGTH = 27;

function StackedBook({ book, scale }: { book: SpineBook; scale: number }) {
  const { thickness, length, offset } = layOutStackedBook(book);
  const { title, ornamentSeed } = layOutSpine(book);
  const surname = getSurname(book.authors[0] ?? '');
  const color = getSpineTextColor(book.spineColor);
  const shapeInset = ((length - thickness) / 2) * scale;
  return (
    <View style={{ width: length * scale, height: thickness * scale, left: offset * scale }}>
      <View style={[styles.shape, { left: shapeInset, top: -shapeInset }]}>
        <SpineShape
          width={thickness}
          height={length}
          color={book.spineColor}
          ornamentColor={color}
          ornamentSeed={ornamentSeed}
          scale={scale}
        />
      </View>
      <View style={[styles.lettering, { paddingHorizontal: 19 * scale, gap: 6 * scale }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.title, { color, fontSize: 11 * scale }]}
        >
          {title}
        </Text>
        {title.length + surname.length <= MAX_LETTERING_LENGTH && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.author, { color, fontSize: 10 * scale }]}
          >
            {surname}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Books lying flat, the first one finished at the bottom of the first stack. */
export function StackArtwork({ books, area, unit }: ArtworkProps) {
  const arrangement = arrangeStacks(books, { ...area, height: area.height - BOARD_HEIGHT });
  const scale = arrangement.scale * unit;
  return (
    <>
      <View style={styles.stacks}>
        {arrangement.stacks.map((stack, stackIndex) => (
          <View key={stackIndex} style={[styles.stack, { width: STACK_COLUMN_WIDTH * scale }]}>
            {stack.map((book, index) => (
              <StackedBook key={index} book={book} scale={scale} />
            ))}
          </View>
        ))}
      </View>
      <ScaledBoard height={BOARD_HEIGHT * unit} />
    </>
  );
}

const styles = StyleSheet.create({
  stacks: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-evenly' },
  stack: { flexDirection: 'column-reverse', alignItems: 'center' },
  shape: { position: 'absolute', transform: [{ rotate: '90deg' }] },
  lettering: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontFamily: fontFamilies.bold, textAlign: 'left' },
  author: { fontFamily: fontFamilies.medium },
});
