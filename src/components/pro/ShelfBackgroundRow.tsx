import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveBackground } from '@/hooks/queries/proQueries';
import { Row } from '../ui/Row';

export function ShelfBackgroundRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const background = useActiveBackground();
  return (
    <Row
      icon="image-outline"
      label={t('pro.background.title')}
      value={background ? t(`pro.background.names.${background.name}`) : undefined}
      onPress={() => navigation.navigate('ShelfBackground')}
    />
  );
}
