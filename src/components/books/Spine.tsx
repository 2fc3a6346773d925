import { memo, useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { getSpineTextColor } from '@/domain/books/spineColor';
import {
  layOutSpine,
  SPINE_AUTHOR_FONT_SIZE,
  SPINE_END_MARGIN,
  type SpineBook,
} from '@/domain/books/spineLayout';
import { bookColors } from '@/theme/bookColors';
import { fontFamilies } from '@/theme/typography';

/** Horizontal bands as [offset, thickness]. A negative offset is measured from the bottom. */
const ORNAMENTS = [
  {
    opacity: 0.55,
    bands: [
      [8, 1],
      [11, 1],
      [-12, 1],
      [-9, 1],
    ],
  },
  { opacity: 0.22, bands: [[-14, 9]] },
  {
    opacity: 0.55,
    bands: [
      [8, 1],
      [-9, 1],
    ],
  },
  {
    opacity: 0.25,
    bands: [
      [6, 5],
      [-11, 5],
    ],
  },
] as const;

interface SpineShapeProps {
  width: number;
  height: number;
  color: string;
  ornamentColor: string;
  ornamentSeed: number;
  scale?: number;
}

/** A shaded spine with its ornament and no lettering. */
export function SpineShape({
  width,
  height,
  color,
  ornamentColor,
  ornamentSeed,
  scale = 1,
}: SpineShapeProps) {
  const gradientId = useId();
  const ornament = ORNAMENTS[ornamentSeed % ORNAMENTS.length] ?? ORNAMENTS[0];
  const bandPath = ornament.bands
    .map(
      ([offset, thickness]) =>
        `M0 ${offset < 0 ? height + offset : offset}h${width}v${thickness}H0Z`,
    )
    .join('');
  return (
    <Svg
      width={Math.ceil(width * scale)}
      height={Math.ceil(height * scale)}
      preserveAspectRatio="none"
      viewBox={`0 0 ${width} ${height}`}
    >
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={bookColors.shade} stopOpacity={0.22} />
          <Stop offset={0.12} stopColor={bookColors.highlight} stopOpacity={0.12} />
          <Stop offset={0.3} stopColor={bookColors.highlight} stopOpacity={0} />
          <Stop offset={0.75} stopColor={bookColors.shade} stopOpacity={0} />
          <Stop offset={1} stopColor={bookColors.shade} stopOpacity={0.26} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height + 3} rx={3} fill={color} />
      <Path d={bandPath} fill={ornamentColor} opacity={ornament.opacity} />
      <Rect width={width} height={height + 3} rx={3} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** A book's spine, at `scale` times the size that `layOutSpine` gives. It has no accessible name. */
export const Spine = memo(function Spine({ book, scale = 1 }: { book: SpineBook; scale?: number }) {
  const { title, fontSize, maxLineCount, surname, ...shape } = layOutSpine(book);
  const color = getSpineTextColor(book.spineColor);
  const width = shape.width * scale;
  const height = shape.height * scale;
  const textLength = height - 2 * SPINE_END_MARGIN * scale;
  const getTextStyle = (size: number) => ({
    color,
    fontSize: size * scale,
    lineHeight: (size + 2) * scale,
    letterSpacing: -0.15 * scale,
  });
  return (
    <View aria-hidden style={{ width, height }}>
      <SpineShape {...shape} scale={scale} color={book.spineColor} ornamentColor={color} />
      <View
        style={[
          styles.lettering,
          {
            width: textLength,
            height: width,
            left: (width - textLength) / 2,
            top: (height - width) / 2,
          },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={maxLineCount}
          style={[styles.title, getTextStyle(fontSize)]}
        >
          {title}
        </Text>
        {surname !== '' && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.author, getTextStyle(SPINE_AUTHOR_FONT_SIZE)]}
          >
            {surname}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  lettering: { position: 'absolute', justifyContent: 'center', transform: [{ rotate: '90deg' }] },
  title: { fontFamily: fontFamilies.bold, textAlign: 'center' },
  author: { fontFamily: fontFamilies.medium, textAlign: 'center' },
});
