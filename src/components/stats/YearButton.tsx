import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import { useYearsQuery } from '@/hooks/queries/statsQueries';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MenuSheet } from '../ui/MenuSheet';
import { QuerySheet } from '../ui/QuerySheet';
import { Touchable } from '../ui/Touchable';

interface YearChoiceProps {
  year: number;
  onChange(year: number): void;
}

function YearSheet({ year, onChange }: YearChoiceProps) {
  const { t } = useTranslation();
  return (
    <QuerySheet query={useYearsQuery()}>
      {(years) => (
        <MenuSheet
          title={t('stats.year')}
          items={years.map((option) => ({
            label: String(option),
            isSelected: option === year,
            onPress: () => onChange(option),
          }))}
        />
      )}
    </QuerySheet>
  );
}

export function YearButton({ year, onChange }: YearChoiceProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openSheet = useOpenSheet();
  return (
    <Touchable
      aria-label={t('stats.chooseYear', { year })}
      onPress={() => openSheet(<YearSheet year={year} onChange={onChange} />)}
      style={[styles.button, { backgroundColor: colors.controlBackground }]}
    >
      <AppText variant="strong" maxFontSizeMultiplier={1.4}>
        {year}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: radii.full,
  },
});
