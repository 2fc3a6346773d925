import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/useAction';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { GUTTER } from '@/theme/metrics';
import { MessageView } from '../ui/MessageView';
import { PushButton } from '../ui/PushButton';

interface CameraPermissionGateProps {
  /** Buttons that lead on without the camera. */
  alternatives?: ReactNode;
  children: ReactNode;
}

/** Asks for the camera and renders `children` once it is allowed, or else a link to the settings. */
export function CameraPermissionGate({ alternatives, children }: CameraPermissionGateProps) {
  const { t } = useTranslation();
  const { permissions } = useServices().device;
  const [isGranted, setIsGranted] = useState<boolean>();
  // Android's permission prompt itself backgrounds the app, so asking on every return would loop.
  const isRequestDueRef = useRef(true);

  useLifecycleEvent((state) => {
    if (state !== 'foreground' || !isRequestDueRef.current) return;
    isRequestDueRef.current = false;
    permissions.request('camera').then(setIsGranted, () => setIsGranted(false));
  });
  const settingsLink = useAction(() => {
    isRequestDueRef.current = true;
    return permissions.openSettings();
  });

  if (isGranted === undefined) return null;
  if (isGranted) return children;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessageView
        icon="camera-outline"
        title={t('common.camera.deniedTitle')}
        message={t('common.camera.deniedMessage')}
      >
        <PushButton label={t('common.openSettings')} onPress={settingsLink.run} />
        {alternatives}
      </MessageView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
