import type { DatePickerProps } from '@/platform/platformComponents';

export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  isDark,
  accentColor,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type="date"
      className="date-picker"
      aria-label={label}
      required
      defaultValue={value}
      min={minDate ?? '1900-01-01'}
      max={maxDate}
      style={{ colorScheme: isDark ? 'dark' : 'light', color: accentColor }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      // A system picker cannot hold a date outside its range.
      onBlur={({ target }) => (target.value = value)}
    />
  );
}
