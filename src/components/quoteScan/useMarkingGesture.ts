import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import type { Point } from '@/domain/quoteScan/geometry';
import type { MarkingAction } from '@/domain/quoteScan/marking';
import type { PageLayout } from '@/domain/quoteScan/pageLayout';
import {
  findCircledRange,
  findHighlightedRange,
  findWordIndex,
} from '@/domain/quoteScan/selection';
import { FITTED_FOCUS, toImagePoint } from '@/domain/quoteScan/viewport';
import { playStepHaptic } from '@/hooks/haptics';
import type { PhotoViewport } from './usePhotoViewport';

/** Below the distance at which an enclosing scroll view starts to scroll. */
const DRAG_THRESHOLD = 6;

export interface MarkingGestureOptions {
  layout: PageLayout;
  tool: 'highlight' | 'circle' | 'move';
  viewport: PhotoViewport;
  dispatch(action: MarkingAction): void;
}

/** One finger uses `tool`; two fingers zoom and move the photo. `stroke` is in image pixels. */
export function useMarkingGesture({ layout, tool, viewport, dispatch }: MarkingGestureOptions) {
  const { transform, setFocus, centerPoint } = viewport;
  // Gesture events can arrive between renders, so they read their state from a store.
  const [store] = useState(() =>
    createStore(() => ({ stroke: [] as Point[], start: FITTED_FOCUS, hasPinched: false })),
  );
  const getFocusAt = ({ x, y }: Point) => ({
    zoom: transform.zoom,
    imagePoint: toImagePoint({ x, y }, transform),
    viewPoint: { x, y },
  });

  function dispatchWithHaptic(action: MarkingAction) {
    playStepHaptic();
    dispatch(action);
  }

  function extendDrag({ x, y, numberOfPointers }: Point & { numberOfPointers: number }) {
    const { stroke, start, hasPinched } = store.getState();
    if (hasPinched || numberOfPointers > 1) return store.setState({ stroke: [], hasPinched: true });
    if (tool === 'move') return setFocus({ ...start, viewPoint: { x, y } });
    const points = stroke.length > 0 ? stroke : [start.imagePoint];
    store.setState({ stroke: [...points, toImagePoint({ x, y }, transform)] });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .maxPointers(1)
    .onBegin((event) => store.setState({ start: getFocusAt(event), hasPinched: false }))
    .onStart(extendDrag)
    .onUpdate(extendDrag)
    .onEnd((_event, isCompleted) => {
      const findRange = tool === 'circle' ? findCircledRange : findHighlightedRange;
      const range = isCompleted && findRange(layout, store.getState().stroke);
      if (range) dispatchWithHaptic({ type: 'markRange', range });
    })
    .onFinalize(() => store.setState({ stroke: [] }));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(10_000)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event, isCompleted) => {
      if (!isCompleted || store.getState().hasPinched) return;
      if (tool === 'move') return centerPoint(event);
      const index = findWordIndex(layout, toImagePoint(event, transform));
      if (index !== null) dispatchWithHaptic({ type: 'tapWord', index });
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(({ focalX, focalY, scale }) => {
      const start = { ...getFocusAt({ x: focalX, y: focalY }), zoom: transform.zoom / scale };
      store.setState({ start, stroke: [], hasPinched: true });
    })
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers < 2) return;
      const { start } = store.getState();
      setFocus({ ...start, zoom: start.zoom * scale, viewPoint: { x: focalX, y: focalY } });
    });

  return {
    gesture: Gesture.Simultaneous(pinch, Gesture.Race(drag, tap)),
    stroke: useStore(store, (state) => state.stroke),
  };
}
