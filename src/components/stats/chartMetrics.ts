import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

/** A `Card`'s padding and border. */
const CARD_INSET = 15;

export const AXIS_FONT = { fontFamily: fontFamilies.semibold, fontSize: 11 };

/** Returns the content width of a full-width `Card`, so that a chart draws in its first frame. */
export function useChartWidth(): number {
  return useSafeAreaFrame().width - 2 * (GUTTER + CARD_INSET);
}
