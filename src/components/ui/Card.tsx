import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppTheme } from '@/contexts/theme';
import { radii } from '@/theme/metrics';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.cardBackground, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.medium, borderWidth: 1 },
});
