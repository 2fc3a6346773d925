import { StyleSheet, Text, View } from 'react-native';
import { getSpineTextColor } from '@/domain/books/spineColor';
import { arrangeStacks, STACK_END_MARGIN, STACK_FONT_SIZE } from '@/domain/share/bookArrangement';
import { fontFamilies } from '@/theme/typography';
import { ArtworkCanvas, type ArtworkProps } from './ArtworkCanvas';

export function StackArtwork({ books, unit }: ArtworkProps) {
  const arrangement = arrangeStacks(books);
  const scale = arrangement.scale * unit;
  return (
    <ArtworkCanvas isHorizontal arrangement={arrangement} unit={unit}>
      {arrangement.spines.map((spine, index) => {
        const textStyle = {
          color: getSpineTextColor(spine.color),
          fontSize: STACK_FONT_SIZE * scale,
        };
        const frame = {
          left: (spine.x + STACK_END_MARGIN) * scale,
          top: spine.y * scale,
          width: (spine.height - 2 * STACK_END_MARGIN) * scale,
          height: spine.width * scale,
        };
        return (
          <View key={index} style={[styles.lettering, frame]}>
            <Text allowFontScaling={false} numberOfLines={1} style={[styles.title, textStyle]}>
              {spine.title}
            </Text>
            {spine.surname !== '' && (
              <Text allowFontScaling={false} style={[styles.author, textStyle]}>
                {spine.surname}
              </Text>
            )}
          </View>
        );
      })}
    </ArtworkCanvas>
  );
}

const styles = StyleSheet.create({
  lettering: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontFamily: fontFamilies.bold, textAlign: 'left' },
  author: { fontFamily: fontFamilies.medium },
});
