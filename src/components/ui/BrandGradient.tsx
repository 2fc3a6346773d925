import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { primaryGradient } from '@/theme/colors';

/** A view with the primary gradient. Without `style` it fills its parent. */
export function BrandGradient({ style = StyleSheet.absoluteFill, ...props }: ViewProps) {
  return (
    <LinearGradient
      colors={primaryGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
      {...props}
    />
  );
}
