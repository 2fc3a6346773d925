import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePlatformComponents, useServices } from '@/contexts/services';
import { useAppTheme } from '@/contexts/theme';
import { useAction } from '@/hooks/useAction';
import type { Photo } from '@/platform/photos';
import type { PhotoCameraHandle } from '@/platform/platformComponents';
import { radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { PushButton } from '../ui/PushButton';
import { RoundButton } from '../ui/RoundButton';
import { CameraPermissionGate } from './CameraPermissionGate';
import { TorchButton } from './TorchButton';

interface CameraCaptureProps {
  /** Shown under the viewfinder. */
  hint?: string;
  /** Further buttons to show when the camera permission is denied. */
  alternatives?: ReactNode;
  /** The viewfinder shows progress until a returned promise settles. */
  onCapture(photo: Photo): unknown;
}

/** A viewfinder with shutter, torch and photo library buttons. It fills the remaining height. */
export function CameraCapture({ hint, alternatives, onCapture }: CameraCaptureProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { photos } = useServices().device;
  const { PhotoCamera } = usePlatformComponents();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useAction(async (source: 'camera' | 'library') => {
    const photo = await (source === 'camera' ? cameraRef.current?.takePhoto() : photos.pickPhoto());
    if (photo) await onCapture(photo);
  });
  const libraryButtonProps = {
    icon: 'images-outline',
    label: t('common.camera.choosePhoto'),
    onPress: () => capture.run('library'),
  } as const;

  return (
    <CameraPermissionGate
      alternatives={
        <>
          <PushButton variant="secondary" isBusy={capture.isPending} {...libraryButtonProps} />
          {alternatives}
        </>
      }
    >
      <View style={styles.container}>
        <View style={[styles.viewfinder, { backgroundColor: colors.controlBackground }]}>
          <PhotoCamera ref={cameraRef} isTorchOn={isTorchOn} onReady={() => setIsReady(true)} />
          {capture.isPending && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.onAccent}
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
            />
          )}
        </View>
        {hint ? <AppText isCentered>{hint}</AppText> : null}
        <View style={styles.controls}>
          <RoundButton {...libraryButtonProps} />
          <RoundButton
            icon="camera"
            label={t('common.camera.takePhoto')}
            size={68}
            isPrimary
            disabled={!isReady}
            onPress={() => capture.run('camera')}
          />
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
      </View>
    </CameraPermissionGate>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 16 },
  viewfinder: { flexGrow: 1, minHeight: 260, borderRadius: radii.medium, overflow: 'hidden' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
