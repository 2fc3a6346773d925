import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '@/contexts/theme';

const BAR_WIDTH = 3;
export const BAR_PITCH = 6;

interface WaveformProps {
  /** One bar per level from 0 to 1. */
  levels: number[];
  /** The number of leading bars that have the accent color. */
  activeBarCount: number;
  height: number;
}

export function Waveform({ levels, activeBarCount, height }: WaveformProps) {
  const { colors } = useAppTheme();
  const bars = levels.map((level, index) => {
    const length = Math.max(1, level * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  const renderBars = (commands: string[], color: string) =>
    commands.length > 0 && (
      <Path d={commands.join('')} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    );
  return (
    <Svg aria-hidden width={levels.length * BAR_PITCH} height={height}>
      {renderBars(bars.slice(0, activeBarCount), colors.accentFill)}
      {renderBars(bars.slice(activeBarCount), colors.inactiveFill)}
    </Svg>
  );
}
