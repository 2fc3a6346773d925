import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { radii, shadows } from '@/theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(option: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = {
    backgroundColor: colors.selectedControlBackground,
    boxShadow: shadows.control,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlBackground }]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => isSelected || onChange(option)}
            style={[styles.target, { minWidth: `${90 / options.length}%` }]}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'mutedText'}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: radii.medium,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.small,
  },
});
