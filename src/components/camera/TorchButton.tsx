import { useTranslation } from 'react-i18next';
import { RoundButton } from '../ui/RoundButton';

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useTranslation();
  return (
    <RoundButton
      role="switch"
      aria-checked={isOn}
      icon={isOn ? 'flash' : 'flash-outline'}
      label={t('common.camera.torch')}
      isPrimary={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}
