import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import { getSpineTextColor } from '@/domain/books/spineColor';
import type { SpineBook } from '@/domain/books/spineLayout';
import { type Arrangement, ARTWORK_AREA } from '@/domain/share/bookArrangement';
import { shareColors } from '@/theme/statsColors';
import { SpinePaths, SpineShading } from '../books/Spine';

export interface ArtworkProps {
  books: SpineBook[];
  /** Points per design unit. */
  unit: number;
}

interface ArtworkCanvasProps {
  arrangement: Arrangement;
  unit: number;
  isHorizontal?: boolean;
  /** The lettering, positioned absolutely. */
  children: ReactNode;
}

/** Draws all spines and boards in one `Svg`, since capture time grows with the number of elements. */
export function ArtworkCanvas({ arrangement, unit, isHorizontal, children }: ArtworkCanvasProps) {
  const { spines, boardTops, boardHeight } = arrangement;
  const [topColor, bottomColor] = shareColors[useAppTheme().isDark ? 'dark' : 'light'].board;
  const shadingId = useId();
  const boardFillId = useId();
  const scale = arrangement.scale * unit;
  const width = ARTWORK_AREA.width * unit;
  const height = (Math.max(...boardTops) + boardHeight) * scale;
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
        <SpineShading id={shadingId} />
        <Defs>
          <LinearGradient id={boardFillId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <G transform={`scale(${scale})`}>
          {spines.map(({ x, y, ...spine }, index) => (
            <SpinePaths
              key={index}
              {...spine}
              ornamentColor={getSpineTextColor(spine.color)}
              shadingId={shadingId}
              transform={
                isHorizontal
                  ? `translate(${x + spine.height} ${y}) rotate(90)`
                  : `translate(${x} ${y})`
              }
            />
          ))}
          {boardTops.map((y) => (
            <Rect
              key={y}
              y={y}
              width={width / scale}
              height={boardHeight}
              rx={boardHeight / 3}
              fill={`url(#${boardFillId})`}
            />
          ))}
        </G>
      </Svg>
      {children}
    </View>
  );
}
