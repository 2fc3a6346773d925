import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';

export function BookLengthSheet({ bookId }: { bookId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={t('progress.correctAudioLength')}>
      <PushButton
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditBook', { bookId })}
      />
    </Sheet>
  );
}
