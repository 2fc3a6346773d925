import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '@/contexts/sheets';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/hooks/useToday';
import { formatRecentDate } from '@/i18n/format';
import { ClearButton } from './ClearButton';
import { DateSheet, type DateSheetProps } from './DateSheet';
import { Row } from './Row';

interface DateRowProps extends Omit<DateSheetProps, 'value'> {
  value: LocalDate | null;
  /** Adds a button that removes the date. */
  onClear?(): void;
}

/** A row that shows a date and opens the date picker. `maxDate` defaults to today. */
export function DateRow({ value, maxDate, onClear, ...props }: DateRowProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const latestDate = maxDate ?? today;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          icon="calendar-outline"
          label={props.label}
          actionLabel={value ? formatRecentDate(value, today) : t('common.noDate')}
          onPress={() =>
            openSheet(<DateSheet {...props} value={value ?? latestDate} maxDate={latestDate} />)
          }
        />
      </View>
      {onClear && value !== null && (
        <ClearButton label={t('common.removeDate')} onPress={onClear} style={styles.clearButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: { flex: 1 },
  clearButton: { marginRight: -12 },
});
