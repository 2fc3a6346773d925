import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useBarcodeLookup } from '@/components/addBook/useBarcodeLookup';
import { CameraPermissionGate } from '@/components/camera/CameraPermissionGate';
import { TorchButton } from '@/components/camera/TorchButton';
import { AppText } from '@/components/ui/AppText';
import { PushButton } from '@/components/ui/PushButton';
import { Screen } from '@/components/ui/Screen';
import { usePlatformComponents } from '@/contexts/services';
import { useAppTheme } from '@/contexts/theme';
import type { ScreenProps } from '@/navigation/routes';
import { darkColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

const FRAME_CORNERS_PATH =
  'M2 34V18Q2 2 18 2H34M206 2H222Q238 2 238 18V34M238 116V132Q238 148 222 148H206M34 148H18Q2 148 2 132V116';

export function ScanBarcodeScreen({ navigation }: ScreenProps<'ScanBarcode'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { BarcodeScanner } = usePlatformComponents();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { status, handleScan } = useBarcodeLookup(navigation);
  const manualEntryButton = (
    <PushButton
      variant="secondary"
      icon="create-outline"
      label={t('library.add.addManually')}
      onPress={() => navigation.replace('ManualEntry', {})}
    />
  );

  return (
    <Screen title={t('library.scan.title')} exit="close">
      <CameraPermissionGate alternatives={manualEntryButton}>
        <View style={styles.viewfinder}>
          {isFocused && <BarcodeScanner isTorchOn={isTorchOn} onScan={handleScan} />}
          <View aria-hidden style={styles.frame}>
            <Svg width={240} height={150}>
              <Path
                d={FRAME_CORNERS_PATH}
                fill="none"
                stroke={colors.onAccent}
                strokeWidth={4}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          <View style={styles.torch}>
            <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
          </View>
        </View>
        <View role="status" style={styles.status}>
          {status === 'lookingUp' && <ActivityIndicator aria-hidden color={colors.accentText} />}
          <AppText
            aria-live="polite"
            color={status === 'scanning' ? 'mutedText' : 'text'}
            isCentered
            style={styles.statusText}
          >
            {t(`library.scan.${status}`)}
          </AppText>
        </View>
        {manualEntryButton}
      </CameraPermissionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    overflow: 'hidden',
    backgroundColor: darkColors.cardBackground,
  },
  frame: { pointerEvents: 'none' },
  torch: { position: 'absolute', top: 12, right: 12 },
  status: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  statusText: { flexShrink: 1 },
});
