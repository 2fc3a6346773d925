import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toLocalDate, toLocalNoon } from '@/domain/localDate';
import type { DatePickerProps } from '../platformComponents';

function toPickerDates({ value, minDate, maxDate }: DatePickerProps) {
  return {
    value: toLocalNoon(value),
    minimumDate: minDate ? toLocalNoon(minDate) : undefined,
    maximumDate: maxDate ? toLocalNoon(maxDate) : undefined,
  };
}

function InlineDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...toPickerDates(props)}
      display="inline"
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => props.onChange(toLocalDate(date.getTime()))}
    />
  );
}

function DialogDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      onValueChange: (_, date) => props.onComplete(toLocalDate(date.getTime())),
      onDismiss: () => props.onComplete(null),
      onError: () => props.onComplete(null),
    }),
  );
  useEffect(() => {
    openDialog();
    // `dismiss` rejects when the activity, and so the dialog, is already gone.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => undefined);
  }, []);
  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;
