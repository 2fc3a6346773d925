import { memo, useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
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

interface SpineAppearance {
  width: number;
  height: number;
  color: string;
  ornamentColor: string;
  ornamentSeed: number;
}

/** Defines the edge shading that every `SpinePaths` of an `Svg` refers to by `id`. */
export function SpineShading({ id }: { id: string }) {
  return (
    <Defs>
      <LinearGradient id={id}>
        <Stop offset={0} stopColor={bookColors.shade} stopOpacity={0.22} />
        <Stop offset={0.12} stopColor={bookColors.highlight} stopOpacity={0.12} />
        <Stop offset={0.3} stopColor={bookColors.highlight} stopOpacity={0} />
        <Stop offset={0.75} stopColor={bookColors.shade} stopOpacity={0} />
        <Stop offset={1} stopColor={bookColors.shade} stopOpacity={0.26} />
      </LinearGradient>
    </Defs>
  );
}

/** The SVG content of a spine: its fill, ornament and shading. */
export function SpinePaths({
  width,
  height,
  color,
  ornamentColor,
  ornamentSeed,
  shadingId,
  transform,
}: SpineAppearance & { shadingId: string; transform?: string }) {
  const ornament = ORNAMENTS[ornamentSeed % ORNAMENTS.length] ?? ORNAMENTS[0];
  const bandPath = ornament.bands
    .map(
      ([offset, thickness]) =>
        `M0 ${offset < 0 ? height + offset : offset}h${width}v${thickness}H0Z`,
    )
    .join('');
  const outline = `M0 ${height}V3Q0 0 3 0H${width - 3}Q${width} 0 ${width} 3V${height}Z`;
  return (
    <>
      <Path d={outline} transform={transform} fill={color} />
      <Path
        d={bandPath}
        transform={transform}
        fill={ornamentColor}
        fillOpacity={ornament.opacity}
      />
      <Path d={outline} transform={transform} fill={`url(#${shadingId})`} />
    </>
  );
}

/** A shaded spine with its ornament and no lettering. */
export function SpineShape(spine: SpineAppearance) {
  const shadingId = useId();
  return (
    <Svg width={spine.width} height={spine.height}>
      <SpineShading id={shadingId} />
      <SpinePaths {...spine} shadingId={shadingId} />
    </Svg>
  );
}

interface SpineLetteringProps {
  layout: ReturnType<typeof layOutSpine>;
  color: string;
  scale?: number;
  /** The spine's top left corner in its parent, before scaling. */
  origin?: { x: number; y: number };
}

/** The rotated title and surname, laid over a spine. */
export function SpineLettering({
  layout,
  color,
  scale = 1,
  origin = { x: 0, y: 0 },
}: SpineLetteringProps) {
  const { width, height, title, fontSize, maxLineCount, surname } = layout;
  const textLength = height - 2 * SPINE_END_MARGIN;
  const getTextStyle = (size: number) => ({
    color,
    fontSize: size * scale,
    lineHeight: (size + 2) * scale,
    letterSpacing: -0.15 * scale,
  });
  return (
    <View
      style={[
        styles.lettering,
        {
          width: textLength * scale,
          height: width * scale,
          left: (origin.x + (width - textLength) / 2) * scale,
          top: (origin.y + (height - width) / 2) * scale,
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
  );
}

/** A book's spine, at the size that `layOutSpine` gives. It has no accessible name. */
export const Spine = memo(function Spine({ book }: { book: SpineBook }) {
  const layout = layOutSpine(book);
  const color = getSpineTextColor(book.spineColor);
  return (
    <View aria-hidden style={{ width: layout.width, height: layout.height }}>
      <SpineShape {...layout} color={book.spineColor} ornamentColor={color} />
      <SpineLettering layout={layout} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  lettering: { position: 'absolute', justifyContent: 'center', transform: [{ rotate: '90deg' }] },
  title: { fontFamily: fontFamilies.bold, textAlign: 'center' },
  author: { fontFamily: fontFamilies.medium, textAlign: 'center' },
});
