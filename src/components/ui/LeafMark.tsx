import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';
import type { ColorName } from '@/theme/colors';
import { leafMark } from '@/theme/leafMark';

export function LeafMark({ size, color = 'onAccent' }: { size: number; color?: ColorName }) {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={leafMark.viewBox}>
      <Path d={leafMark.path} fill={colors[color]} />
    </Svg>
  );
}
