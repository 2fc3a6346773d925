import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore } from 'zustand';
import { useAppTheme } from '@/contexts/theme';
import {
  CROP_EDGES,
  findCropEdges,
  type Framing,
  getRotatedSize,
  moveCropEdges,
} from '@/domain/quoteScan/framing';
import type { Box, Point, Size } from '@/domain/quoteScan/geometry';
import type { Photo } from '@/platform/photos';
import { GUTTER, MIN_TOUCH_SIZE } from '@/theme/metrics';
import { quoteScanColors } from '@/theme/quoteScanColors';
import { CropHandle } from './CropHandle';
import { toBoxPath, toCornersPath } from './svgPaths';

/** Space around the photo, which keeps each handle's touch target inside the canvas. */
const INSET = MIN_TOUCH_SIZE / 2 + 6;

interface CropCanvasProps {
  photo: Photo;
  framing: Framing;
  onChangeCrop(crop: Box): void;
}

function CropEditor({ photo, framing, onChangeCrop, view }: CropCanvasProps & { view: Size }) {
  const { colors } = useAppTheme();
  const { crop, rotationDegrees } = framing;
  // Gesture events can arrive between renders, so the start of a drag is not React state.
  const [dragStart] = useState(() => createStore(() => ({ crop, x: 0, y: 0 })));
  const rotated = getRotatedSize(photo, rotationDegrees);
  const scale = Math.min(
    (view.width - 2 * INSET) / rotated.width,
    (view.height - 2 * INSET) / rotated.height,
  );
  const width = rotated.width * scale;
  const height = rotated.height * scale;
  const left = (view.width - width) / 2;
  const top = (view.height - height) / 2;
  const photoBox = { left, top, right: left + width, bottom: top + height };
  const frame = {
    left: left + crop.left * width,
    top: top + crop.top * height,
    right: left + crop.right * width,
    bottom: top + crop.bottom * height,
  };
  const toFraction = ({ x, y }: Point) => ({ x: (x - left) / width, y: (y - top) / height });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin((event) => dragStart.setState({ crop, ...toFraction(event) }))
    .onUpdate((event) => {
      const start = dragStart.getState();
      const { x, y } = toFraction(event);
      const edges = findCropEdges(start.crop, start, { x: INSET / width, y: INSET / height });
      onChangeCrop(moveCropEdges(start.crop, edges, { x: x - start.x, y: y - start.y }));
    });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.editor}>
        <View style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}>
          <Image
            accessibilityLabel=""
            source={{ uri: photo.uri }}
            cachePolicy="none"
            style={{ width: photo.width * scale, height: photo.height * scale }}
          />
        </View>
        <Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
          <Path d={toBoxPath(photoBox) + toBoxPath(frame)} fill={colors.scrim} fillRule="evenodd" />
          <Path d={toBoxPath(frame)} fill="none" stroke={quoteScanColors.cropFrame} />
          <Path
            d={toCornersPath(frame)}
            fill="none"
            stroke={quoteScanColors.cropHandle}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        {CROP_EDGES.map((edge) => (
          <CropHandle
            key={edge}
            edge={edge}
            frame={frame}
            fraction={crop[edge]}
            onStep={(step) => onChangeCrop(moveCropEdges(crop, [edge], { x: step, y: step }))}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** The photo under a frame whose sides, corners and position can be dragged. */
export function CropCanvas(props: CropCanvasProps) {
  const [view, setView] = useState<Size>();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setView(layout)}
      style={styles.canvas}
    >
      {view && <CropEditor {...props} view={view} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flexGrow: 1, minHeight: 240, marginHorizontal: -GUTTER, overflow: 'hidden' },
  editor: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
