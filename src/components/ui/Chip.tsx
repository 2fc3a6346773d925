import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { MIN_TOUCH_SIZE, radii } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a checkbox. Pass `role="radio"` for one of several exclusive chips. */
  isSelected?: boolean;
}

/** A pill. With `onPress` it is a control whose touch target is taller than the pill. */
export function Chip({ label, icon, isSelected, style, ...props }: ChipProps) {
  const { colors } = useAppTheme();
  const foreground = isSelected ? 'onAccent' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor: isSelected ? colors.accentSolid : colors.controlBackground },
      ]}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!props.onPress) return pill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 3,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
