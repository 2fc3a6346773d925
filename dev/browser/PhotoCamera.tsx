import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { PhotoCameraProps } from '@/platform/platformComponents';
import { device } from '../simulator/device';
import { drawSamplePage } from '../simulator/quoteScan/samplePage';

/** Stands in for the camera: it is always pointed at the sample page. */
export function PhotoCamera({ ref, isTorchOn, onReady }: PhotoCameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    drawSamplePage(canvasRef.current!);
    reportReady();
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const canvas = canvasRef.current!;
      const page = drawSamplePage(canvas);
      const uri = canvas.toDataURL('image/jpeg');
      device.textRecognition.pagesByUri.set(uri, page);
      return { uri, width: page.width, height: page.height };
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Camera view of a sample page"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        background: '#2f241c',
        filter: isTorchOn ? 'brightness(1.06)' : 'brightness(0.94)',
      }}
    />
  );
}
