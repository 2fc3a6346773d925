import { LinearGradient } from 'expo-linear-gradient';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { bookColors } from '@/theme/bookColors';

export const SHELF_BOARD_HEIGHT = 9;

interface ShelfBoardProps {
  /** Rounds the ends of a board that does not reach the edges of the screen. */
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The board under a row of spines. It stretches to the width of its parent. */
export function ShelfBoard({ isRounded, style }: ShelfBoardProps) {
  const { isDark } = useAppTheme();
  const shape = { height: SHELF_BOARD_HEIGHT, borderRadius: isRounded ? 4 : 0 };
  return (
    <View style={[shape, styles.board, style]}>
      <LinearGradient
        colors={isDark ? bookColors.darkShelf : bookColors.lightShelf}
        style={shape}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { alignSelf: 'stretch', boxShadow: bookColors.shelfShadow },
});
