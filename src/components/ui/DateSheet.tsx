import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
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

function clampDate(date: LocalDate, minDate?: LocalDate, maxDate?: LocalDate): LocalDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}

export function DateSheet({ label, value, minDate, maxDate, onChange }: DateSheetProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const { DatePicker } = usePlatformComponents();
  const { closeSheet } = useCurrentSheet();
  // After a time zone change `minDate` can exceed `maxDate`, for which the native pickers throw.
  const latestDate = maxDate && clampDate(maxDate, minDate);
  // The iOS picker shows an out-of-range value as the nearest bound without reporting a change.
  const [selectedDate, setSelectedDate] = useState(clampDate(value, minDate, latestDate));

  function completeSelection(date: LocalDate | null) {
    if (date) onChange(date);
    closeSheet();
  }

  const picker = (
    <DatePicker
      label={label}
      value={selectedDate}
      minDate={minDate}
      maxDate={latestDate}
      isDark={isDark}
      accentColor={colors.accentText}
      onChange={setSelectedDate}
      onComplete={completeSelection}
    />
  );
  // Android's picker is a system dialog with its own buttons.
  if (Platform.OS === 'android') return picker;
  return (
    <Sheet title={label}>
      <View style={styles.picker}>{picker}</View>
      <PushButton label={t('common.done')} onPress={() => completeSelection(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
