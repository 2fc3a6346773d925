import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { BarcodeScannerProps, PhotoCameraProps } from '../platformComponents';

export function BarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export function PhotoCamera({ ref, isTorchOn, onReady }: PhotoCameraProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      return cameraRef.current.takePictureAsync();
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
    />
  );
}
