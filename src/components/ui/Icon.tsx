import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppTheme } from '@/contexts/theme';
import type { ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
