import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Row } from '@/components/ui/Row';
import { useOpenSheet } from '@/contexts/sheets';
import { APPEARANCES, usePreferences } from '@/stores/preferences';

export function AppearanceRow() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const currentAppearance = usePreferences((preferences) => preferences.appearance);
  const items = APPEARANCES.map((appearance) => ({
    label: t(`settings.appearances.${appearance}`),
    isSelected: appearance === currentAppearance,
    onPress: () => void usePreferences.setState({ appearance }),
  }));
  return (
    <Row
      icon="contrast-outline"
      label={t('settings.appearance')}
      value={t(`settings.appearances.${currentAppearance}`)}
      onPress={() => openSheet(<MenuSheet title={t('settings.appearance')} items={items} />)}
    />
  );
}
