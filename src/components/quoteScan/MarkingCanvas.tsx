import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import type { MarkingState } from '@/domain/quoteScan/marking';
import type { PageLayout } from '@/domain/quoteScan/pageLayout';
import { createRange, findHighlightedRange } from '@/domain/quoteScan/selection';
import type { Photo } from '@/platform/photos';
import { radii } from '@/theme/metrics';
import { quoteScanColors } from '@/theme/quoteScanColors';
import { toBoxPath, toMarkPath, toStrokePath } from './svgPaths';
import { type MarkingGestureOptions, useMarkingGesture } from './useMarkingGesture';

interface WordLayerProps {
  layout: PageLayout;
  marking: MarkingState;
}

/** The recognized words and finished marks, which do not change during a gesture. */
const WordLayer = memo(function WordLayer({ layout, marking }: WordLayerProps) {
  const { words } = layout;
  const { quotes, openQuoteId, anchorIndex } = marking;
  return (
    <>
      <Path
        d={words.map((word) => toBoxPath(word)).join('')}
        fill={quoteScanColors.recognizedWord}
      />
      {quotes.map(({ id, ranges }) => (
        <Path
          key={id}
          d={toMarkPath(words, ranges)}
          fill={id === openQuoteId ? quoteScanColors.openMark : quoteScanColors.closedMark}
        />
      ))}
      {anchorIndex !== null && (
        <Path
          d={toMarkPath(words, [createRange(layout, anchorIndex, anchorIndex)])}
          fill={quoteScanColors.openMark}
          stroke={quoteScanColors.stroke}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      )}
    </>
  );
});

export function MarkingCanvas({
  photo,
  marking,
  ...options
}: MarkingGestureOptions & WordLayerProps & { photo: Photo }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { gesture, stroke } = useMarkingGesture(options);
  const { layout, tool, viewport } = options;
  const { x, y, scale, zoom } = viewport.transform;
  const draggedRange = tool === 'highlight' && findHighlightedRange(layout, stroke);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('notes.photo')}
        onLayout={viewport.handleLayout}
        style={[styles.canvas, { backgroundColor: colors.cardBackground }]}
      >
        <View
          style={{
            width: (photo.width * scale) / zoom,
            height: (photo.height * scale) / zoom,
            transformOrigin: 'left top',
            transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
          }}
        >
          <Image
            accessibilityLabel=""
            source={{ uri: photo.uri }}
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Svg
          width={viewport.view.width}
          height={viewport.view.height}
          style={StyleSheet.absoluteFill}
        >
          <G transform={`translate(${x} ${y}) scale(${scale})`}>
            <G transform={`rotate(${(layout.angle * 180) / Math.PI})`}>
              <WordLayer layout={layout} marking={marking} />
              {draggedRange && (
                <Path
                  d={toMarkPath(layout.words, [draggedRange])}
                  fill={quoteScanColors.openMark}
                />
              )}
            </G>
            {tool === 'circle' && stroke.length > 0 && (
              <Path
                d={toStrokePath(stroke)}
                fill={quoteScanColors.recognizedWord}
                stroke={quoteScanColors.stroke}
                strokeWidth={3 / scale}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, borderRadius: radii.medium, overflow: 'hidden', pointerEvents: 'box-only' },
});
