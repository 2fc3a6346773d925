import { useTranslation } from 'react-i18next';
import { PushButton } from '../ui/PushButton';
import { type SaveProgressOptions, useSaveProgress } from './useSaveProgress';

export function SaveProgressButton(options: SaveProgressOptions) {
  const { t } = useTranslation();
  const save = useSaveProgress(options);
  return <PushButton label={t('progress.save')} onPress={save.run} />;
}
