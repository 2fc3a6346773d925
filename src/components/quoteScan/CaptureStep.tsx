import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import type { Photo } from '@/platform/photos';
import { CameraCapture } from '../camera/CameraCapture';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { RemainingCountText } from './RemainingCountText';

interface CaptureStepProps {
  onCapture(photo: Photo): void;
  onTypeInstead(): void;
}

export function CaptureStep({ onCapture, onTypeInstead }: CaptureStepProps) {
  const { t } = useTranslation();
  const { quoteScan } = useServices();
  const isFocused = useIsFocused();
  return (
    <Screen title={t('quoteScan.title')} exit="close" footer={<RemainingCountText />}>
      {isFocused && (
        <CameraCapture
          hint={t('quoteScan.captureHint')}
          alternatives={<TextButton label={t('quoteScan.typeInstead')} onPress={onTypeInstead} />}
          onCapture={async (photo) => onCapture(await quoteScan.preparePhoto(photo))}
        />
      )}
    </Screen>
  );
}
