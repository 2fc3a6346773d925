import { useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useServices } from '@/contexts/services';
import { SHARE_IMAGE_PIXELS } from '@/domain/share/shareImage';
import { useAction } from '@/hooks/useAction';
import { ShareImage, type ShareImageProps } from './ShareImage';

/**
 * Shares an image as a PNG. The preview has too few pixels on many screens, so a copy at the
 * exported size is drawn in `captureView`, which the caller must render.
 */
export function useImageExport() {
  const { stats } = useServices();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<{ image: ShareImageProps; onLayout(): void }>();

  const { run: shareImage, isPending } = useAction(async (image: ShareImageProps) => {
    try {
      await new Promise<void>((resolve) => setRequest({ image, onLayout: resolve }));
      // Layout is reported before the native views are mounted.
      await new Promise(requestAnimationFrame);
      // view-shot takes the size in points on iOS, and in pixels elsewhere.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const pngBase64 = await captureRef(viewRef, {
        format: 'png',
        result: 'base64',
        width: SHARE_IMAGE_PIXELS.width / pixelsPerUnit,
        height: SHARE_IMAGE_PIXELS.height / pixelsPerUnit,
      });
      await stats.shareImage(image.content.year, image.layout, pngBase64);
    } finally {
      setRequest(undefined);
    }
  });

  const width = SHARE_IMAGE_PIXELS.width / PixelRatio.get();
  const captureView = request && (
    <View aria-hidden style={[styles.offscreen, { width, left: -width }]}>
      <View ref={viewRef} collapsable={false} onLayout={() => request.onLayout()}>
        <ShareImage {...request.image} width={width} />
      </View>
    </View>
  );
  return { shareImage, isPending, captureView };
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', bottom: 0, pointerEvents: 'none' },
});
