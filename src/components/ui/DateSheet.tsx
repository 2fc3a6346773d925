import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatformComponents } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { useAppTheme } from '@/contexts/theme';
import type { LocalDate } from '@/domain/localDate';
import { PushButton } from './PushButton';
import { Sheet } from './Sheet';

export interface DateSheetProps {
  label: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateSheet({ value, onChange, ...pickerProps }: DateSheetProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const { DatePicker } = usePlatformComponents();
  const { closeSheet } = useCurrentSheet();
  const [selectedDate, setSelectedDate] = useState(value);

  function completeSelection(date: LocalDate | null) {
    if (date) onChange(date);
    closeSheet();
  }

  return (
    <Sheet title={pickerProps.label}>
      <View style={styles.picker}>
        <DatePicker
          {...pickerProps}
          value={selectedDate}
          isDark={isDark}
          accentColor={colors.accentText}
          onChange={setSelectedDate}
          onComplete={completeSelection}
        />
      </View>
      <PushButton label={t('common.done')} onPress={() => completeSelection(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
