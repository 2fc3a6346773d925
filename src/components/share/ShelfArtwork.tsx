import { StyleSheet, View } from 'react-native';
import { MAX_SPINE_HEIGHT, type SpineBook } from '@/domain/books/spineLayout';
import { SPINE_GAP } from '@/domain/books/spineRows';
import { arrangeShelves, type Size } from '@/domain/share/bookArrangement';
import { Spine } from '../books/Spine';
import { ScaledBoard } from './ScaledBoard';

const BOARD_HEIGHT = 9;
const ROW_HEIGHT = MAX_SPINE_HEIGHT + BOARD_HEIGHT + 12;
const BOARD_OVERHANG = 8;

export interface ArtworkProps {
  books: SpineBook[];
  /** In design units. */
  area: Size;
  /** Points per design unit. */
  unit: number;
}

export function ShelfArtwork({ books, area, unit }: ArtworkProps) {
  const arrangement = arrangeShelves(
    books,
    { ...area, width: area.width - 2 * BOARD_OVERHANG },
    ROW_HEIGHT,
  );
  const scale = arrangement.scale * unit;
  return arrangement.rows.map((row, rowIndex) => (
    <View key={rowIndex} style={{ height: ROW_HEIGHT * scale }}>
      <View style={[styles.spines, { gap: SPINE_GAP * scale }]}>
        {row.map((book, index) => (
          <Spine key={index} book={book} scale={scale} />
        ))}
      </View>
      <ScaledBoard height={BOARD_HEIGHT * scale} />
    </View>
  ));
}

const styles = StyleSheet.create({
  spines: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
});
