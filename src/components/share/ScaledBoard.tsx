import { LinearGradient } from 'expo-linear-gradient';
import { useAppTheme } from '@/contexts/theme';
import { shareColors } from '@/theme/statsColors';

/** A shelf board of any height, in a wood that stands out from the share image's background. */
export function ScaledBoard({ height }: { height: number }) {
  const { isDark } = useAppTheme();
  return (
    <LinearGradient
      colors={shareColors[isDark ? 'dark' : 'light'].board}
      style={{ height, borderRadius: height / 3 }}
    />
  );
}
