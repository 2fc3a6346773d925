import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { type Framing, rotateFraming } from '@/domain/quoteScan/framing';
import { useAction } from '@/hooks/useAction';
import { getErrorMessage } from '@/i18n/format';
import type { Photo } from '@/platform/photos';
import type { ScannedPage } from '@/services/quoteScan/quoteScanService';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Notice } from '../ui/Notice';
import { PushButton } from '../ui/PushButton';
import { RoundButton } from '../ui/RoundButton';
import { Screen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { CropCanvas } from './CropCanvas';

interface CropStepProps {
  photo: Photo;
  framing: Framing;
  onChangeFraming(framing: Framing): void;
  onScan(page: ScannedPage): void;
  onRetake(): void;
  onTypeInstead(): void;
}

export function CropStep({
  photo,
  framing,
  onChangeFraming,
  onScan,
  onRetake,
  onTypeInstead,
}: CropStepProps) {
  const { t } = useTranslation();
  const { quoteScan } = useServices();
  const [notice, setNotice] = useState<{ title?: string; message: string; isError?: boolean }>();
  const scan = useAction(
    async () => {
      setNotice(undefined);
      const page = await quoteScan.scanPage(photo, framing);
      if (page) return onScan(page);
      setNotice({
        title: t('quoteScan.crop.noTextTitle'),
        message: t('quoteScan.crop.noTextMessage'),
      });
    },
    (error) => setNotice({ message: getErrorMessage(error), isError: true }),
  );

  return (
    <Screen
      title={t('quoteScan.crop.title')}
      exit="close"
      actions={
        <RoundButton
          icon="refresh"
          label={t('quoteScan.crop.rotate')}
          disabled={scan.isPending}
          onPress={() => onChangeFraming(rotateFraming(framing))}
        />
      }
      footer={
        <ButtonRow>
          <PushButton
            variant="secondary"
            label={t('quoteScan.crop.retake')}
            disabled={scan.isPending}
            onPress={onRetake}
          />
          <PushButton
            label={t(scan.isPending ? 'quoteScan.crop.reading' : 'quoteScan.crop.confirm')}
            isBusy={scan.isPending}
            onPress={scan.run}
          />
        </ButtonRow>
      }
    >
      {notice && (
        <Notice {...notice}>
          <TextButton label={t('quoteScan.typeInstead')} onPress={onTypeInstead} />
        </Notice>
      )}
      <CropCanvas
        photo={photo}
        framing={framing}
        onChangeCrop={(crop) => onChangeFraming({ ...framing, crop })}
      />
      <AppText variant="caption" color="mutedText" isCentered>
        {t('quoteScan.crop.hint')}
      </AppText>
    </Screen>
  );
}
