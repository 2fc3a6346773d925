import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/contexts/theme';
import type { Background } from '@/domain/pro/background';
import { useActiveBackground } from '@/hooks/queries/proQueries';
import { scrimOpacities } from '@/theme/proColors';
import { BackgroundImage } from './BackgroundImage';

/** Distance from the top inset to the bottom of a screen's title. */
const TITLE_HEIGHT = 48;
/** Stops of an ease-in-out curve, so that the header's scrim has no visible edge. */
const FADE_STOPS = [0.65, 0.35, 0.1, 0];

interface BackgroundLayersProps {
  background: Background;
  topInset: number;
}

/** The image under the scrims that keep the status bar and the title legible. */
export function BackgroundLayers({ background, topInset }: BackgroundLayersProps) {
  const { colors } = useAppTheme();
  const getScrimColor = (opacity: number) => colord(colors.background).alpha(opacity).toRgbString();
  const getHeaderColor = (fraction: number) => getScrimColor(fraction * scrimOpacities.header);
  return (
    <View aria-hidden style={styles.layer}>
      <BackgroundImage background={background} />
      <View style={[styles.layer, { backgroundColor: getScrimColor(scrimOpacities.picture) }]}>
        <View style={{ height: topInset + TITLE_HEIGHT, backgroundColor: getHeaderColor(1) }} />
        <LinearGradient
          colors={[getHeaderColor(1), getHeaderColor(0.9), ...FADE_STOPS.map(getHeaderColor)]}
          style={styles.fade}
        />
      </View>
    </View>
  );
}

/** Library's `background`. Text over it that is not on a card needs a `BackgroundPlate`. */
export function ShelfBackground() {
  const background = useActiveBackground();
  const insets = useSafeAreaInsets();
  if (!background) return null;
  return (
    <View testID="shelf-background" style={styles.layer}>
      <BackgroundLayers background={background} topInset={insets.top} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  fade: { height: 72 },
});
