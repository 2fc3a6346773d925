import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { clamp } from '@/domain/numbers';
import { radii } from '@/theme/metrics';

interface LinearProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. Omit it when adjacent text states the same progress. */
  label?: string;
}

export function LinearProgress({ fraction, label }: LinearProgressProps) {
  const { colors } = useAppTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      } as const)
    : undefined;
  return (
    <View {...accessibilityProps} style={[styles.bar, { backgroundColor: colors.border }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accentFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
});
