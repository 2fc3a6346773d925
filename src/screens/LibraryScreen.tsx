import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('common.tabs.Library')}
      exit="none"
      actions={
        <>
          <RoundButton
            icon="search"
            label={t('library.search')}
            onPress={() => navigation.navigate('Shelf', {})}
          />
          <RoundButton
            icon="settings-outline"
            label={t('library.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <RoundButton
            icon="add"
            label={t('library.addBook')}
            isPrimary
            onPress={() => navigation.navigate('AddBook')}
          />
        </>
      }
    >
      {null}
    </Screen>
  );
}
