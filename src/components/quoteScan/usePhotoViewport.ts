import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Point, Size } from '@/domain/quoteScan/geometry';
import { FITTED_FOCUS, getViewTransform, toImagePoint } from '@/domain/quoteScan/viewport';

/** Holds the zoom and position of a photo in the view that `handleLayout` measures. */
export function usePhotoViewport(image: Size) {
  const [view, setView] = useState<Size>({ width: 1, height: 1 });
  const [focus, setFocus] = useState(FITTED_FOCUS);
  const transform = getViewTransform(image, view, focus);
  const viewCenter = { x: view.width / 2, y: view.height / 2 };

  const centerPoint = (point: Point, zoom = transform.zoom) =>
    setFocus({ zoom, imagePoint: toImagePoint(point, transform), viewPoint: viewCenter });

  return {
    view,
    transform,
    setFocus,
    centerPoint,
    multiplyZoom: (factor: number) => centerPoint(viewCenter, transform.zoom * factor),
    handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A screen that is covered by another can be measured as empty.
      if (layout.width > 0) setView(layout);
    },
  };
}

export type PhotoViewport = ReturnType<typeof usePhotoViewport>;
