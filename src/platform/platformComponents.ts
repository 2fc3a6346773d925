import type { ComponentType, Ref } from 'react';
import type { LocalDate } from '@/domain/localDate';
import type { Photo } from './photos';

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  isDark: boolean;
  accentColor: string;
  onChange(date: LocalDate): void;
  /** Called by a picker that is a system dialog with its own buttons; null means cancelled. */
  onComplete(date: LocalDate | null): void;
}

export interface BarcodeScannerProps {
  isTorchOn: boolean;
  /** Called with the digits of an EAN-13 code, repeatedly while it stays in view. */
  onScan(code: string): void;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<Photo>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` may be called from then on. */
  onReady(): void;
}

/** Views that only a phone can draw. The camera views fill their parent and need its permission. */
export interface PlatformComponents {
  DatePicker: ComponentType<DatePickerProps>;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
}
